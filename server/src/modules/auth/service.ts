import type { Dependencies } from '../../dependencies.js';
import type { Language } from '../../language.js';
import { mapUser } from '../users/mapper.js';
import { findOrCreateUser } from '../users/repository.js';
import { issueEmailCode } from './email-codes.js';
import { createSignInMail } from './mail.js';
import { createMailUnavailableProblem } from './problems.js';
import type { Session } from './schemas.js';
import { createSession } from './sessions.js';

/** Never reads `users`, so neither the response nor its timing reveals whether `email` has an account. */
export async function sendSignInCode(
  dependencies: Dependencies,
  email: string,
  ipAddress: string,
  language: Language,
): Promise<void> {
  const code = await issueEmailCode(dependencies, email, ipAddress);
  await dependencies.mailer.send(createSignInMail(email, code, language)).catch((error: unknown) => {
    throw createMailUnavailableProblem(error);
  });
}

/** Opens a session for an address that the caller has verified. A new address gets an account in `language`. */
export async function signIn(
  { database, clock }: Dependencies,
  email: string,
  language: Language,
): Promise<Session> {
  const user = await findOrCreateUser(database, { email, language, createdAt: clock.now() });
  return { token: await createSession(database, user.id, clock.now()), user: mapUser(user) };
}
