import type { SignedIn } from '@hiring/domain/schemas/auth';
import { send } from './http';

export function requestCode(phone: string): Promise<void> {
  return send('POST', '/auth/otp/request', { body: { phone } });
}

export function verifyCode(phone: string, code: string): Promise<SignedIn> {
  return send('POST', '/auth/otp/verify', { body: { phone, code } });
}
