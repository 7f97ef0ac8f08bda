export const notifications = {
  title: 'Notifications',
  channel: 'Applicants, matches and videos',
  kind: {
    new_applicant: '{{name}} applied',
    new_match: '{{name}} is a new Smart Match',
    video_ready: '{{name}} recorded a video',
  },
  formerWorker: 'A former worker',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No notifications yet',
  emptyHint: 'New applicants, Smart Matches and videos will appear here.',
  offer: 'Want to know as soon as someone applies?',
  turnOn: 'Turn on notifications',
  notNow: 'Not now',
  off: 'Notifications are off for this app. Turn them on to know as soon as someone applies.',
  openPhoneSettings: 'Open phone settings',
};
