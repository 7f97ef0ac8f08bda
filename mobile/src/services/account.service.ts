import type { AccountChange, Employer, PushRegistration } from '@hiring/domain/schemas/account';
import { request } from './http';

export function fetchAccount(): Promise<Employer> {
  return request('GET', '/account');
}

export function changeAccount(change: AccountChange): Promise<Employer> {
  return request('PATCH', '/account', { body: change });
}

export function addPushToken(registration: PushRegistration): Promise<void> {
  return request('POST', '/account/push-tokens', { body: registration });
}
