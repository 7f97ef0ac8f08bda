import type { en } from '../en';

export const settings: typeof en.settings = {
  title: 'सेटिंग',
  profile: 'प्रोफ़ाइल',
  editProfile: 'प्रोफ़ाइल बदलें',
  profileSaved: 'प्रोफ़ाइल सेव हो गई',
  discardTitle: 'बदलाव छोड़ दें?',
  discardHint: 'ये अभी सेव नहीं हुए हैं।',
  discard: 'छोड़ दें',
  notifyApplicants: 'नए आवेदक और वीडियो',
  notifyMatches: 'नए स्मार्ट मैच',
  account: 'खाता',
  signOut: 'साइन आउट करें',
  signOutTitle: 'साइन आउट करें?',
  signOutHint: 'आपकी नौकरियाँ और ड्राफ़्ट बने रहेंगे। फिर साइन इन करने के लिए SMS कोड लगेगा।',
  deleteAccount: 'खाता मिटाएँ',
  deleteTitle: 'अपना खाता मिटाएँ?',
  deleteHint: 'आपकी प्रोफ़ाइल, नौकरियाँ, ड्राफ़्ट, नोट और कॉल का हिसाब हमेशा के लिए मिट जाएगा।',
  typeWord: 'पक्का करने के लिए {{word}} लिखें',
  wrongWord: 'अंग्रेज़ी के बड़े अक्षरों में {{word}} लिखें।',
  delete: 'मिटाएँ',
  yourData: 'आपकी जानकारी',
  dataKept:
    'खाता मिटाने तक हम आपका मोबाइल नंबर, प्रोफ़ाइल, नौकरियाँ, फ़ैसले, नोट, यहाँ से शुरू की गई कॉल और चैट का हिसाब, और इस फ़ोन पर सूचना भेजने की ID रखते हैं। हम इनमें से कुछ नहीं बेचते।',
  dataSeen:
    'कामगारों को आपका नाम, कारोबार का नाम और नौकरियाँ दिखती हैं। नंबर तभी दिखता है जब आप उनसे संपर्क करें। ऐप की गड़बड़ी की रिपोर्ट बिना नाम और नंबर के Google के Crashlytics को जाती है।',
  cityCredit: 'शहरों की सूची GeoNames (geonames.org) पर आधारित, CC BY 4.0',
};
