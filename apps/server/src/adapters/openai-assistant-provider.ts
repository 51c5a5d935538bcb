import { z } from 'zod';
import type { AssistantProvider } from './assistant-provider';

const DEFAULT_TIMEOUT_MS = 30_000;
// A reasoning model spends part of this on its <think> block.
const MAX_TOKEN_COUNT = 2_048;
const INCOMPLETE_FINISH_REASONS = ['length', 'content_filter', 'abort'];

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

type ProviderOptions = {
  /** Ends in `/v1`. */
  url: string;
  model: string;
  apiKey?: string;
  /** Covers the whole exchange, including the response body. */
  timeoutMs?: number;
};

/** Calls an OpenAI-compatible server, such as llama.cpp, vLLM or Ollama. Its errors never quote a message. */
export function createOpenAiAssistantProvider(options: ProviderOptions): AssistantProvider {
  const { url, model, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  return {
    async complete(messages) {
      const response = await fetch(`${url}/chat/completions`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...(apiKey && { Authorization: `Bearer ${apiKey}` }) },
        body: JSON.stringify({ model, messages, max_tokens: MAX_TOKEN_COUNT }),
        // Following a redirect would send student data to a host that the operator did not configure.
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      const responseText = await response.text();
      if (!response.ok) throw new Error(`The model server's status must be 200, received ${response.status}`);
      return getReplyText(parseChoice(responseText));
    },
  };
}

function parseChoice(responseText: string): z.infer<typeof choiceSchema> {
  try {
    return completionSchema.parse(JSON.parse(responseText)).choices[0];
  } catch {
    // The message of a JSON syntax error quotes the response.
    throw new Error("The model server's response must be a chat completion");
  }
}

function getReplyText({ message, finish_reason: finishReason }: z.infer<typeof choiceSchema>): string {
  if (message.refusal) throw new Error('message.refusal must be empty');
  if (finishReason && INCOMPLETE_FINISH_REASONS.includes(finishReason)) {
    throw new Error(`finish_reason must be stop, received ${finishReason}`);
  }
  const replyText = removeReasoning(message.content ?? '').trim();
  if (replyText === '') throw new Error('message.content must not be empty');
  return replyText;
}

/** Some chat templates put the opening tag in the prompt, and an interrupted block has no closing tag. */
function removeReasoning(content: string): string {
  return content.replace(/^[\s\S]*<\/think>/, '').replace(/<think>[\s\S]*$/, '');
}
