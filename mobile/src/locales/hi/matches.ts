import type { en } from '../en';

export const matches: typeof en.matches = {
  invite: 'न्योता भेजें',
  invited: 'न्योता भेजा',
  fartherAway: 'दूर के कामगार',
  dismiss: '{{name}} को हटाएँ',
  dismissTitle: '{{name}} को हटाएँ?',
  dismissHint: 'इस नौकरी के लिए इनका सुझाव फिर नहीं आएगा। ये खुद आवेदन कर सकते हैं।',
  notActive: 'यह नौकरी चालू नहीं है, इसलिए किसी को बुलाया नहीं जा सकता।',
  emptyTitle: 'अभी कोई मैच नहीं',
  emptyHint: 'यह काम जानने वाले कामगार जुड़ते ही यहाँ दिखेंगे।',
};
