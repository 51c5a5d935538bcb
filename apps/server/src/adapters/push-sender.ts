export type PushMessage = { to: string; title: string; body: string };

export type PushSender = { sendMessages(messages: PushMessage[]): Promise<void> };
