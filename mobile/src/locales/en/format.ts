export const format = {
  /** From Sunday. */
  weekdays: 'Sun,Mon,Tue,Wed,Thu,Fri,Sat',
  months: 'Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec',
  everyDay: 'Every day',
  yesterday: 'yesterday',
  today: 'today',
  tomorrow: 'tomorrow',
  time: {
    lateNight: '{{time}} am',
    morning: '{{time}} am',
    afternoon: '{{time}} pm',
    evening: '{{time}} pm',
    night: '{{time}} pm',
  },
  per: { hour: '/hour', day: '/day', month: '/month' },
  payInWords: { hour: '{{amount}} an hour', day: '{{amount}} a day', month: '{{amount}} a month' },
  jobType: { daily: 'Daily', part_time: 'Part-time', shift: 'Shift', permanent: 'Permanent' },
  age: { now: 'now', minutes: '{{count}} min', hours: '{{count}} h', days: '{{count}} d' },
};
