import type { Contact, ContactRecord } from '@hiring/domain/schemas/contact';
import { wasGivenNumber } from '../candidates/match-numbers';
import { findTie } from '../candidates/queries';
import type { Context } from '../context';
import type { OwnJob } from '../jobs/queries';
import { Refused } from '../refused';
import { contactHistory, saveContact } from './queries';

/**
 * A record made offline may arrive after the worker withdrew or left the matches, so any sign that this
 * employer knew them is enough. A stranger gets the same answer as a worker who does not exist.
 */
export async function recordContact(context: Context, job: OwnJob, record: ContactRecord): Promise<Contact> {
  const pair = { ...job, workerId: record.workerId };
  const tie = await findTie(context.db, pair);
  const isKnown =
    tie.application !== null ||
    tie.match !== null ||
    (await wasGivenNumber(context, tie)) ||
    (await contactHistory(context.db, pair)).length > 0;
  if (!isKnown) throw new Refused('not_found');
  return saveContact(context.db, job.jobId, record);
}
