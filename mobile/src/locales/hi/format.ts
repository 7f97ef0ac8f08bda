import type { en } from '../en';

export const format: typeof en.format = {
  weekdays: 'रवि,सोम,मंगल,बुध,गुरु,शुक्र,शनि',
  months: 'जनवरी,फ़रवरी,मार्च,अप्रैल,मई,जून,जुलाई,अगस्त,सितंबर,अक्टूबर,नवंबर,दिसंबर',
  everyDay: 'रोज़',
  yesterday: 'कल',
  today: 'आज',
  tomorrow: 'कल',
  time: {
    lateNight: 'रात {{time}}',
    morning: 'सुबह {{time}}',
    afternoon: 'दोपहर {{time}}',
    evening: 'शाम {{time}}',
    night: 'रात {{time}}',
  },
  per: { hour: '/घंटा', day: '/दिन', month: '/महीना' },
  payInWords: { hour: '{{amount}} प्रति घंटा', day: '{{amount}} रोज़', month: '{{amount}} महीना' },
  jobType: { daily: 'दिहाड़ी', part_time: 'पार्ट-टाइम', shift: 'शिफ़्ट', permanent: 'परमानेंट' },
  age: { now: 'अभी', minutes: '{{count}} मिनट', hours: '{{count}} घं.', days: '{{count}} दिन' },
};
