import { randomUUID } from 'node:crypto';
import * as domain from '@tutor/domain';
import type { ChatMessage } from '../../adapters/assistant-provider';
import type { AccountScope } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { runAssistantTransaction } from './assistant-transaction';
import { loadConversation } from './conversation';
import { buildChatMessages } from './prompt';
import { buildSessionProposal } from './proposal';
import { parseModelReply, type ModelReply } from './reply';
import { insertTurns } from './repository';
import { runWithinRequestLimit } from './request-limit';

/** Answers a prompt and stores both turns. It holds no database connection while the model runs. */
export async function createExchange(
  services: Services,
  { id: professionalId, timezone: timeZone }: domain.Professional,
  input: domain.CreateAssistantTurnInput,
): Promise<domain.AssistantExchange> {
  const scope = { database: services.database, professionalId };
  const requestedAt = services.clock.getNow();
  const today = domain.getLocalDate(requestedAt, timeZone);
  const conversation = await loadConversation(scope, input);
  const messages = buildChatMessages(conversation, input.content, today);

  const reply = await runWithinRequestLimit(scope, requestedAt, () => requestModelReply(services, messages, today));

  const answeredAt = services.clock.getNow();
  const userTurn: domain.AssistantTurn = {
    ...conversation.contextIds,
    id: randomUUID(),
    role: 'user',
    content: input.content,
    proposal: null,
    createdAt: requestedAt,
  };
  const assistantTurn: domain.AssistantTurn = {
    ...conversation.contextIds,
    ...(await buildAnswer(scope, reply, answeredAt, timeZone)),
    id: randomUUID(),
    role: 'assistant',
    createdAt: answeredAt,
  };
  await runAssistantTransaction(scope, (transaction) =>
    insertTurns(transaction, [userTurn, assistantTurn], conversation.contextVersion),
  );
  return { userTurn, assistantTurn };
}

async function requestModelReply(
  { assistantProvider, logger }: Services,
  messages: ChatMessage[],
  today: domain.LocalDate,
): Promise<ModelReply> {
  try {
    return parseModelReply(await assistantProvider.complete(messages), today);
  } catch (error) {
    logger.warn({ err: error }, 'Assistant provider failed');
    throw new ApiError(503, 'assistant_unavailable', 'The model server gave no usable reply');
  }
}

async function buildAnswer(
  scope: AccountScope,
  reply: ModelReply,
  now: domain.Instant,
  timeZone: string,
): Promise<Pick<domain.AssistantTurn, 'content' | 'proposal'>> {
  if (reply.type === 'text') return { content: reply.text, proposal: null };
  const { search } = reply;
  return {
    content: `Looked for ${domain.formatTimeSearch(search, domain.getLocalDate(now, timeZone))}.`,
    proposal: await buildSessionProposal(scope, { search, now, timeZone }),
  };
}
