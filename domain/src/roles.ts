export const CATEGORIES = [
  'helper',
  'delivery',
  'driver',
  'cleaning',
  'cooking',
  'security_guard',
  'construction',
  'warehouse',
  'factory',
  'shop_work',
  'office_work',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const JOB_TYPES = ['daily', 'part_time', 'shift', 'permanent'] as const;
export type JobType = (typeof JOB_TYPES)[number];
