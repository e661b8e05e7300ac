import { hash, verify } from '@node-rs/argon2';

/** OWASP's argon2id parameters. The library's default algorithm is argon2id. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they encode the same accented letter. */
const normalize = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> => hash(normalize(password), COST);

/** Takes as long without a hash as with one, so that timing doesn't tell who has an account. */
export async function passwordMatches(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalize(password));
  await hashPassword(password);
  return false;
}
