import { createHash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function computeHash(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('base64url');
}
