/** Every cached answer's key. All that belongs to one job starts with `ofJob`, so that one call refreshes it. */
export const keys = {
  account: ['account'],
  jobLists: ['jobs'],
  jobList: (tab: string) => ['jobs', tab],
  ofJob: (jobId: string) => ['job', jobId],
  job: (jobId: string) => ['job', jobId, 'detail'],
  applicants: (jobId: string) => ['job', jobId, 'applicants'],
  roster: (jobId: string) => ['job', jobId, 'applicants', 'roster'],
  applicantCounts: (jobId: string) => ['job', jobId, 'applicants', 'counts'],
  matches: (jobId: string) => ['job', jobId, 'matches'],
  candidate: (jobId: string, workerId: string) => ['job', jobId, 'candidate', workerId],
  notifications: ['notifications'],
  notificationList: ['notifications', 'list'],
  unreadCount: ['notifications', 'unread'],
  pushPermission: ['push', 'permission'],
  pushToken: ['push', 'token'],
  pushRegistration: (token: string | null | undefined, language: string) => ['push', 'sent', token, language],
} as const;
