import type { en } from '../en';

export const common: typeof en.common = {
  appName: 'निर्वाचन वेबकास्ट',
  back: 'वापस',
  save: 'सेव करें',
  optional: 'वैकल्पिक',
  show: 'छिपे अक्षर दिखाएँ',
  hide: 'अक्षर छिपाएँ',
  torch: 'टॉर्च',
  switchCamera: 'कैमरा बदलें',
  settingFailed: 'सेटिंग नहीं बदली जा सकी। फिर कोशिश करें।',
  network: { wifi: 'वाई-फ़ाई', cellular: 'मोबाइल', ethernet: 'ईथरनेट', none: 'नेटवर्क नहीं' },
  storage: { internal: 'फ़ोन का स्टोरेज', sd: 'SD कार्ड' },
  discard: {
    title: 'बदलाव छोड़ दें?',
    body: 'आपने जो लिखा है वह सेव नहीं हुआ है।',
    keep: 'लिखना जारी रखें',
    confirm: 'छोड़ दें',
  },
  startupError: {
    title: 'ऐप शुरू नहीं हो सका',
    hint: 'आपकी रिकॉर्डिंग सुरक्षित हैं। फ़ोन का स्टोरेज भरा हो तो जगह खाली करके फिर कोशिश करें।',
    retry: 'फिर कोशिश करें',
  },
  screenError: {
    title: 'यह स्क्रीन नहीं दिखाई जा सकी',
    sessionRunning: 'इससे प्रसारण या रिकॉर्डिंग नहीं रुकी है। ऐप बंद न करें।',
    noSession: 'आपकी रिकॉर्डिंग और सेटिंग सुरक्षित हैं।',
    retry: 'स्क्रीन फिर दिखाएँ',
  },
};

export const units: typeof en.units = {
  seconds: '{{seconds}} सेकंड',
  minutes: '{{minutes}} मिनट',
  hours: '{{hours}} घंटे',
  megabytes: '{{value}} MB',
  gigabytes: '{{value}} GB',
  megabitsPerSecond: '{{value}} Mbps',
  percent: '{{value}}%',
  monthNames: [
    'जनवरी',
    'फ़रवरी',
    'मार्च',
    'अप्रैल',
    'मई',
    'जून',
    'जुलाई',
    'अगस्त',
    'सितंबर',
    'अक्टूबर',
    'नवंबर',
    'दिसंबर',
  ],
};
