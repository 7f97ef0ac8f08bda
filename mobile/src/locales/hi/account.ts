import type { en } from '../en';

export const account: typeof en.account = {
  tagline: 'मुफ़्त में नौकरी डालें। पास के कामगारों को कॉल करें।',
  signIn: 'साइन इन करें',
  signInHint: 'हम SMS से एक कोड भेजेंगे। पासवर्ड की ज़रूरत नहीं।',
  mobileNumber: 'मोबाइल नंबर',
  sendCode: 'कोड भेजें',
  enterCode: 'कोड डालें',
  codeSentTo: '{{phone}} पर SMS भेजा गया है',
  code: 'कोड',
  checking: 'जाँच हो रही है…',
  resend: 'कोड फिर भेजें',
  resendIn: '{{seconds}} सेकंड में फिर भेजें',
  changeNumber: 'नंबर बदलें',
  setupTitle: 'अपनी प्रोफ़ाइल बनाएँ',
  setupHint: 'कामगारों को यह आपकी नौकरी पर दिखेगा',
  yourName: 'आपका नाम',
  hiringFor: 'कामगार किसके लिए चाहिए',
  type: { business: 'कारोबार', household: 'घर' },
  businessName: 'कारोबार का नाम',
};
