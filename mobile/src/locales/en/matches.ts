export const matches = {
  invite: 'Invite',
  invited: 'Invited',
  fartherAway: 'Farther away',
  dismiss: 'Dismiss {{name}}',
  dismissTitle: 'Dismiss {{name}}?',
  dismissHint: 'They will not be suggested for this job again. They can still apply.',
  notActive: 'This job is not active, so nobody can be invited.',
  emptyTitle: 'No matches yet',
  emptyHint: 'Workers with this skill will appear here as they join.',
};
