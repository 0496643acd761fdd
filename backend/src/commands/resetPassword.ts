import { randomBytes } from 'node:crypto';

import { signInBody } from '@family-organizer/household';

import { OperatorError } from '../errors';
import { openContext } from '../server';
import { resetPassword } from '../services/accounts/account';
import { readSettings, type Environment } from '../settings';

export async function resetPasswordCommand(env: Environment, typedEmail: string): Promise<void> {
  const email = signInBody.shape.email.safeParse(typedEmail).data ?? '';
  // It is generated, because a password given as an argument would stay in the shell's history.
  const password = randomBytes(8)
    .toString('hex')
    .replace(/(.{4})(?=.)/g, '$1-');
  const context = await openContext(readSettings(env));
  const found = await resetPassword(context, email, password).finally(() => context.db.destroy());
  if (!found) throw new OperatorError(`No account has the email ${typedEmail}; check its spelling.`);
  console.log(`${email} is signed out everywhere, and can change this password in Settings.`);
  console.log(`New password: ${password}`);
}
