import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

// One of OWASP's equivalent scrypt settings: the 16 MiB one, so that a burst of sign-ins stays small in memory.
const COST = { N: 2 ** 14, r: 8, p: 5 };

// Far beyond any password that can be set. Normalizing a megabyte of combining marks would take minutes.
const LONGEST_READ = 4000;

const derive = (password: string, salt: string) =>
  new Promise<Buffer>((resolve, reject) => {
    // Keyboards compose accented letters in different ways.
    scrypt(password.slice(0, LONGEST_READ).normalize('NFKC'), salt, 32, COST, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('hex');
  return `scrypt:${salt}:${(await derive(password, salt)).toString('hex')}`;
}

/** Takes as long without a hash as with one, so that timing does not tell which emails exist. */
export async function verifyPassword(password: string, hash: string | undefined): Promise<boolean> {
  const [, salt = '', expected] = hash?.split(':') ?? [];
  const key = await derive(password, salt);
  return expected !== undefined && timingSafeEqual(key, Buffer.from(expected, 'hex'));
}

export const generatePassword = (): string => randomBytes(12).toString('base64url');
