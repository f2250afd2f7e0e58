import { hash, verify, type Options } from '@node-rs/argon2';

export interface PasswordHasher {
  hash(password: string): Promise<string>;
  verify(passwordHash: string, password: string): Promise<boolean>;
}

/** Keyboards differ in how they encode an accented letter, so passwords are normalized first. */
export function argon2idHasher(cost: Options): PasswordHasher {
  return {
    hash: (password) => hash(password.normalize('NFKC'), cost),
    verify: (passwordHash, password) => verify(passwordHash, password.normalize('NFKC')),
  };
}

export const defaultPasswordHasher = argon2idHasher({ memoryCost: 19_456, timeCost: 2, parallelism: 1 });
