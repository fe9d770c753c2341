import type { Dependencies } from '../../dependencies.js';
import type { Language } from '../../language.js';
import type { MailMessage } from '../../mail/mailer.js';
import { mapUser } from '../users/mapper.js';
import { findOrCreateUser } from '../users/repository.js';
import { issueEmailCode } from './email-codes.js';
import { createMailUnavailableProblem, createSuspendedProblem } from './problems.js';
import type { Session } from './schemas.js';
import { createSession } from './sessions.js';

/** Never reads `users`, so neither the response nor its timing reveals whether `email` has an account. */
export async function sendEmailCode(
  dependencies: Dependencies,
  email: string,
  ipAddress: string,
  createMail: (code: string) => MailMessage,
): Promise<void> {
  await issueEmailCode(dependencies, email, ipAddress, (code) =>
    dependencies.mailer.send(createMail(code)).catch((error: unknown) => {
      throw createMailUnavailableProblem(error);
    }),
  );
}

/** Opens a session for an address that the caller has verified. A new address gets an account in `language`. */
export async function signIn(
  { config, database, clock }: Dependencies,
  email: string,
  language: Language,
): Promise<Session> {
  const user = await findOrCreateUser(database, { email, language, createdAt: clock.now() });
  if (user.suspendedAt) throw createSuspendedProblem(config);
  return { token: await createSession(database, user.id, clock.now()), user: mapUser(user) };
}
