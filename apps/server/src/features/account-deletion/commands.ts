import fs from 'node:fs/promises';
import path from 'node:path';
import type { Professional, WriteResponse } from '@tutor/domain';
import type { Email } from '../../adapters/mailer';
import { publishAccountEvent } from '../../database/account-events';
import { runWriteTransaction, type WriteServices } from '../../database/write-transaction';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { verifyCredentials } from '../auth/sign-in';
import { updateProfessional } from '../professionals/commands';
import { getProfessionalRow } from '../professionals/repository';

/** Verifies the password before the transaction starts, so that no lock is held while it is hashed. */
export async function requestDeletion(
  services: Services,
  { id: professionalId, email }: Professional,
  { password, ipAddress }: { password: string; ipAddress: string },
): Promise<WriteResponse> {
  // The status is 400 because 401 signs the device out and 403 opens the approval gate.
  if (!(await verifyCredentials(services, { email, password }, ipAddress))) {
    throw new ApiError(400, 'invalid_password', 'password is incorrect');
  }
  return runWriteTransaction(services, { professionalId }, async (transaction) => {
    const { deletionRequestedAt } = await getProfessionalRow(transaction);
    await updateProfessional(transaction, { deletionRequestedAt: deletionRequestedAt ?? transaction.now });
  });
}

/** Deletes the files before the commit: when that fails, the request remains and can be processed again. */
export async function eraseAccount(
  services: WriteServices,
  professionalId: string,
  mediaDirectory: string,
): Promise<void> {
  await runWriteTransaction(services, { professionalId }, async (transaction) => {
    const { authUserId, deletionRequestedAt } = await getProfessionalRow(transaction);
    if (!deletionRequestedAt) throw new Error(`Professional ${professionalId} has no deletion request`);
    // Every table of the account cascades from this row.
    await transaction.database.deleteFrom('users').where('id', '=', authUserId).execute();
    await fs.rm(path.join(mediaDirectory, 'pro', professionalId), { recursive: true, force: true });
    await publishAccountEvent(transaction.database, { type: 'access_changed', professionalId });
  });
}

export function buildDeletionEmail(to: string): Email {
  const text = 'As you asked, we deleted your account with its students, sessions, packages, records and videos.';
  return { to, subject: 'Your Tutor Sessions account is deleted', text };
}
