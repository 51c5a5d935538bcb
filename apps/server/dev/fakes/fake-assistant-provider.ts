import { SUMMARY_PROMPT_PREFIX, type AssistantContext } from '@tutor/domain';
import type { AssistantProvider, ChatMessage } from '../../src/adapters/assistant-provider';
import { parseTimeRequest } from './parse-time-request';

/** Answers with canned drafts built from the attached student's records. No model runs. */
export class FakeAssistantProvider implements AssistantProvider {
  private readonly queuedResults: (string | Error)[] = [];

  /** The next request receives `replyText` in place of a canned draft. */
  enqueueReply(replyText: string): void {
    this.queuedResults.push(replyText);
  }

  /** The next request fails, as after a timeout or a refusal. */
  enqueueFailure(): void {
    this.queuedResults.push(new Error('enqueueFailure was called'));
  }

  complete(messages: ChatMessage[]): Promise<string> {
    const result = this.queuedResults.shift() ?? buildCannedReply(messages);
    return result instanceof Error ? Promise.reject(result) : Promise.resolve(result);
  }
}

function buildCannedReply(messages: readonly ChatMessage[]): string {
  const systemPrompt = messages[0]?.content ?? '';
  const prompt = messages.at(-1)?.content ?? '';
  const [, today = ''] = /^Today is ([\d-]+)/m.exec(systemPrompt) ?? [];
  const [contextJson] = /\{"student":.*$/s.exec(systemPrompt) ?? [];

  const timeSearch = prompt.startsWith(SUMMARY_PROMPT_PREFIX) ? null : parseTimeRequest(prompt, today);
  if (timeSearch) return JSON.stringify(timeSearch);
  if (contextJson) return buildStudentDraft(prompt, JSON.parse(contextJson) as AssistantContext);
  if (/\bplan\b/i.test(prompt))
    return 'Draft plan: agree on one goal, assess the basics, then set one thing to practice.';
  return 'Attach a student, and I can draft a summary, a plan or an update from their records.';
}

function buildStudentDraft(prompt: string, { student, records }: AssistantContext): string {
  const [firstName] = student.name.split(' ');
  const [lastRecord] = records;
  if (prompt.startsWith(SUMMARY_PROMPT_PREFIX)) {
    return `Draft summary for ${firstName}: worked on ${prompt.slice(SUMMARY_PROMPT_PREFIX.length)}`;
  }
  if (!lastRecord) return `Draft summary for ${firstName}: there are no session records to draw on yet.`;

  const { summary, goals, nextSteps } = lastRecord;
  if (/\bplan\b/i.test(prompt)) return `Draft plan for ${firstName}: pick up from last time. ${nextSteps ?? summary}`;
  if (/\bupdate\b/i.test(prompt)) return `Draft update on ${firstName}: ${summary}`;
  return `Draft summary for ${firstName}: ${goals ? `worked on ${goals.toLowerCase()}. ` : ''}${summary}`;
}
