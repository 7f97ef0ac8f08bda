import type { Contact, ContactRecord } from '@hiring/domain/schemas/contact';
import { request } from './http';
import { jobPath } from './jobs.service';

export function recordContact(jobId: string, record: ContactRecord): Promise<Contact> {
  return request('POST', `${jobPath(jobId)}/contacts`, { body: record });
}
