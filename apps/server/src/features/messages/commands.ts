import * as domain from '@tutor/domain';
import { getOptionalRow, getRow } from '../../database/read-rows';
import { saveChanges } from '../../database/save-changes';
import type { AccountScope } from '../../database/schema';
import type { WriteTransaction } from '../../database/write-transaction';

async function getInputLinks(scope: AccountScope, input: domain.UpdateMessageInput): Promise<domain.MessageLinks> {
  return {
    session: await getOptionalRow(scope, 'sessions', input.sessionId),
    video: await getOptionalRow(scope, 'videos', input.videoId),
  };
}

export async function createMessage(transaction: WriteTransaction, input: domain.CreateMessageInput): Promise<void> {
  // An unknown student answers 404 before its links are compared.
  await getRow(transaction, 'students', input.studentId);
  const links = await getInputLinks(transaction, input);
  await saveChanges(transaction, domain.createMessage({ input, links, now: transaction.editedAt }));
}

export async function updateMessage(
  transaction: WriteTransaction,
  id: string,
  input: domain.UpdateMessageInput,
): Promise<void> {
  const message = await getRow(transaction, 'messages', id);
  const links = await getInputLinks(transaction, input);
  await saveChanges(transaction, domain.updateMessage({ message, input, links }));
}

export async function deleteMessage(transaction: WriteTransaction, id: string): Promise<void> {
  const message = await getRow(transaction, 'messages', id);
  await saveChanges(transaction, domain.deleteMessage({ message }));
}
