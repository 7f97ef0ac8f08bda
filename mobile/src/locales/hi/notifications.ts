import type { en } from '../en';

export const notifications: typeof en.notifications = {
  title: 'सूचनाएँ',
  channel: 'आवेदक, मैच और वीडियो',
  kind: {
    new_applicant: '{{name}} ने आवेदन किया',
    new_match: 'नया स्मार्ट मैच: {{name}}',
    video_ready: '{{name}} ने वीडियो बनाया',
  },
  formerWorker: 'एक पुराने कामगार',
  unread: 'पढ़ी नहीं गई',
  markAllRead: 'सब पढ़ लीं',
  emptyTitle: 'अभी कोई सूचना नहीं',
  emptyHint: 'नए आवेदक, स्मार्ट मैच और वीडियो यहाँ दिखेंगे।',
  offer: 'कोई आवेदन करे तो तुरंत जानना चाहेंगे?',
  turnOn: 'सूचनाएँ चालू करें',
  notNow: 'अभी नहीं',
  off: 'इस ऐप की सूचनाएँ बंद हैं। चालू करें, ताकि आवेदन आते ही पता चले।',
  openPhoneSettings: 'फ़ोन की सेटिंग खोलें',
};
