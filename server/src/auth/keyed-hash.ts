import { createHmac } from 'node:crypto';

/** A hash that no one can test guesses against without the secret. The first part names its purpose. */
export function keyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
