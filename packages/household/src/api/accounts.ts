import { z } from 'zod';

import { LIMITS } from '../limits';
import { label, omittable, rule, text } from '../rows/fields';
import { AVATAR_COLORS, type User } from '../rows/people';
import { typedCode } from './families';

const typedEmail = text(LIMITS.email + 50)
  .trim()
  .toLowerCase()
  .normalize()
  .min(1, rule('required'));
const email = typedEmail.max(LIMITS.email, rule('tooLong')).regex(/^[^\s@]+@[^\s@]+$/, rule('email'));
const typedPassword = z.string().min(1, rule('required')).max(LIMITS.passwordMax, rule('tooLong'));
const newPassword = z
  .string()
  .min(LIMITS.passwordMin, rule('tooShort'))
  .max(LIMITS.passwordMax, rule('tooLong'));
const displayName = label(LIMITS.displayName);
const token = text(8_000).min(1);

/** `POST /auth/signup`. The code only opens a closed server; joining is a call of its own. */
export const signUpBody = z.object({
  email,
  password: newPassword,
  displayName: omittable(displayName),
  code: omittable(typedCode),
});
/** `POST /auth/login` */
export const signInBody = z.object({ email: typedEmail, password: typedPassword });
/** `POST /account/apple`, which links Apple to the signed-in account. */
export const appleProofBody = z.object({ identityToken: token, nonce: token });
/** `POST /auth/apple` */
export const appleSignInBody = appleProofBody.extend({
  displayName: omittable(displayName),
  code: omittable(typedCode),
});
/** `POST /auth/refresh` and `POST /auth/logout` */
export const refreshBody = z.object({ refreshToken: token });
/** `PATCH /account` */
export const profileBody = z.object({
  displayName: omittable(displayName),
  avatarColor: omittable(z.enum(AVATAR_COLORS)),
});
/** `POST /account/password`. An account made with Apple has no current password. */
export const passwordBody = z.object({ currentPassword: omittable(typedPassword), newPassword });
/** `POST /account/delete` */
export const deleteAccountBody = z.object({ password: omittable(typedPassword) });

export interface SessionAnswer {
  accessToken: string;
  refreshToken: string;
  user: User;
}

/** `GET /account`, `PATCH /account` and `POST /account/apple` */
export interface AccountAnswer {
  user: User;
  hasPassword: boolean;
  appleLinked: boolean;
}
