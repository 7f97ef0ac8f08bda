import type { Contact, ContactRecord } from '@hiring/domain/schemas/contact';
import { request } from './http';

export function recordContact(jobId: string, record: ContactRecord): Promise<Contact> {
  return request('POST', `/jobs/${encodeURIComponent(jobId)}/contacts`, { body: record });
}
