import { addMinutes, SIGN_UP_CODE_LIFETIME_MIN, type AuthTokens } from '@tutor/domain';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { createProfessional } from '../professionals/commands';
import { issueAuthTokens } from './auth-tokens';
import { buildExistingAccountEmail, buildSignUpCodeEmail, sendEmailInBackground } from './emails';
import { hashPassword } from './passwords';
import { limitEmailRequest, limitRedemption } from './rate-limits';
import { deleteSignUpCode, findUser, incrementAttemptCount, replaceSignUpCode } from './repository';
import { generateSignUpCode, hashWithServerKey } from './secrets';

const MAX_ATTEMPT_COUNT = 5;

type SignUpInput = { email: string; code: string; password: string; name: string; timezone: string };

/** A code is also stored for a known email, but never sent, so both cases do the same work. */
export async function requestSignUpCode(services: Services, email: string, ipAddress: string): Promise<void> {
  const { database, clock, config } = services;
  await limitEmailRequest(services, email, ipAddress);
  const code = generateSignUpCode();
  await replaceSignUpCode(database, {
    emailHash: hashWithServerKey(config, email),
    codeHash: hashWithServerKey(config, email, code),
    attemptCount: 0,
    expiresAt: addMinutes(clock.getNow(), SIGN_UP_CODE_LIFETIME_MIN),
  });
  const user = await findUser(database, email);
  sendEmailInBackground(services, user ? buildExistingAccountEmail(email) : buildSignUpCodeEmail(email, code));
}

export async function signUp(services: Services, input: SignUpInput, ipAddress: string): Promise<AuthTokens> {
  const { clock, config } = services;
  const { email, code, name, timezone } = input;
  await limitRedemption(services, ipAddress);
  const emailHash = hashWithServerKey(config, email);
  const storedCode = await incrementAttemptCount(services.database, emailHash);
  const isCodeValid =
    storedCode?.codeHash === hashWithServerKey(config, email, code) &&
    storedCode.attemptCount <= MAX_ATTEMPT_COUNT &&
    storedCode.expiresAt > clock.getNow();
  if (!isCodeValid) throw createCodeError();

  const passwordHash = await hashPassword(input.password);
  return services.database.transaction().execute(async (database) => {
    if (!(await deleteSignUpCode(database, emailHash))) throw createCodeError();
    const { userId } = await createProfessional({ database, clock }, { email, passwordHash, name, timezone });
    return issueAuthTokens({ ...services, database }, userId);
  });
}

function createCodeError(): ApiError {
  return new ApiError(400, 'invalid_code', `code is incorrect, expired, used or past ${MAX_ATTEMPT_COUNT} attempts`);
}
