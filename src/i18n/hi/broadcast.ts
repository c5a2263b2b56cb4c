import type { en } from '../en';

export const broadcast: typeof en.broadcast = {
  badge: {
    live: 'लाइव',
    notLive: 'लाइव नहीं',
    connecting: 'जुड़ रहा है',
    reconnecting: 'फिर जुड़ रहा है',
    streamOff: 'स्ट्रीम बंद',
    stopping: 'रुक रहा है',
    recording: 'REC',
    notRecording: 'रिकॉर्डिंग बंद',
    attemptWaiting: 'प्रयास {{attemptCount}}: {{seconds}} से. में',
    attemptRunning: 'प्रयास {{attemptCount}} जारी',
  },
  quality: { good: 'अच्छा', fair: 'मध्यम', poor: 'कमज़ोर', none: 'संपर्क नहीं' },
  signal: '{{network}}, सिग्नल 4 में से {{bars}}',
  upload: 'अपलोड',
  cpu: 'CPU',
  memory: 'मेमोरी',
  freeDisk: 'खाली',
  battery: 'बैटरी',
  charging: 'चार्जिंग',
  stop: 'रोकें',
  tryAgain: 'फिर कोशिश करें',
  fixCredentials: 'लॉगिन सुधारें',
  fixCredentialsHint: 'इससे रिकॉर्डिंग नहीं रुकती।',
  saveAndRetry: 'सेव करके जोड़ें',
  stopConfirmation: {
    title: 'प्रसारण रोकना है?',
    body: 'स्ट्रीमिंग और रिकॉर्डिंग दोनों बंद हो जाएँगी। लाल बटन को 2 सेकंड दबाकर रखें।',
    hold: 'प्रसारण रोकें',
    holdHint: 'दो बार टैप करके 2 सेकंड दबाए रखें',
    keep: 'प्रसारण जारी रखें',
  },
  stopping: 'रिकॉर्डिंग सेव हो रही है…',
  stopFailed: 'प्रसारण नहीं रोका जा सका। फिर कोशिश करें।',
};

export const notification: typeof en.notification = {
  channelName: 'प्रसारण',
  title: 'निर्वाचन वेबकास्ट चल रहा है',
  body: 'प्रसारण और रिकॉर्डिंग की स्थिति देखने के लिए टैप करें।',
  resumeTitle: 'प्रसारण अचानक रुक गया',
  resumeBody: 'ऐप खोलकर प्रसारण फिर शुरू करने के लिए टैप करें।',
};
