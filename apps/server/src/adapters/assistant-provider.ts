export type ChatMessage = { role: 'system' | 'user' | 'assistant'; content: string };

export type AssistantProvider = {
  /** Rejects on a timeout, a refusal or an empty reply. */
  complete(messages: ChatMessage[]): Promise<string>;
};
