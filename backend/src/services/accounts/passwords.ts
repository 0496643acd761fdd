import { randomUUID } from 'node:crypto';

import { hash, verify, type Options } from '@node-rs/argon2';

export interface Passwords {
  hash(password: string): Promise<string>;
  /** Takes as long with no hash as with one, so the time of an answer does not show who has an account. */
  matches(passwordHash: string | null | undefined, password: string): Promise<boolean>;
}

/** Argon2id at OWASP's recommended cost. Keyboards compose accents differently, so passwords are normalized. */
export function argon2Passwords(cost: Options = { memoryCost: 19_456, timeCost: 2 }): Passwords {
  let decoy: Promise<string> | undefined;
  return {
    hash: (password) => hash(password.normalize('NFKC'), cost),
    matches: async (passwordHash, password) =>
      verify(passwordHash ?? (await (decoy ??= hash(randomUUID(), cost))), password.normalize('NFKC')),
  };
}
