import * as z from 'zod/mini';
import { application } from './application';
import { cityId } from './fields';
import { job } from './job';
import { pageOf, pageQuery } from './page';
import { videoRequest } from './video-request';

/** A job as workers see it: who offers it, but no way to reach them and none of their counts. */
const listedJob = z.extend(
  z.omit(job, {
    employerId: true,
    applicantCount: true,
    newApplicantCount: true,
    hiredCount: true,
    matchCount: true,
  }),
  { employerName: z.string(), businessName: z.nullable(z.string()) },
);

export const listedJobsQuery = z.extend(pageQuery, { cityId: z.optional(cityId) });
export type ListedJobsQuery = z.output<typeof listedJobsQuery>;

/** Newest first. */
export const listedJobsPage = pageOf(listedJob);
export type ListedJobsPage = z.output<typeof listedJobsPage>;

/** An application without the employer's private note. */
export const ownApplication = z.omit(application, { note: true, previousStatus: true });

const withJob = { job: listedJob };

/** The newest 100 of each kind, on active jobs. */
export const inbox = z.object({
  invites: z.array(z.extend(ownApplication, withJob)),
  applications: z.array(z.extend(ownApplication, withJob)),
  videoRequests: z.array(z.extend(z.omit(videoRequest, { employerId: true }), withJob)),
});
export type Inbox = z.output<typeof inbox>;
