import type { en } from '../en';
import { link } from './link';

export const alerts: typeof en.alerts = {
  unaffected: {
    recording: 'रिकॉर्डिंग जारी है।',
    stream: 'स्ट्रीमिंग जारी है।',
    video: 'तस्वीर जारी है।',
    audio: 'आवाज़ जारी है।',
  },
  underOneMinute: 'कुछ सेकंड',
  nothingCaptured: {
    title: 'न प्रसारण हो रहा है, न रिकॉर्डिंग',
    advice: 'पर्यवेक्षक को तुरंत बताएँ। ऐप कोशिश करता रहेगा।',
  },
  credentialsRejected: link.credentialsRejected,
  serverRefusing: {
    title: 'सर्वर स्ट्रीम लेने से मना कर रहा है',
    advice: 'ऐप कोशिश करता रहेगा। स्ट्रीम कुंजी जाँचें।',
  },
  storageCritical: {
    title: 'स्टोरेज भर गया। रिकॉर्डिंग रुक गई है।',
    advice: 'पर्यवेक्षक को बताएँ। जगह खाली होने पर रिकॉर्डिंग फिर शुरू होगी।',
  },
  recordingFailed: {
    title: 'रिकॉर्डिंग सेव नहीं हो पा रही',
    advice: 'ऐप कोशिश करता रहेगा। पर्यवेक्षक को बताएँ।',
  },
  videoLost: {
    title: 'कैमरे से तस्वीर नहीं आ रही',
    advice: 'ऐप कोशिश करता रहेगा। दूसरे कैमरा ऐप बंद करें या कैमरा बदलें।',
  },
  notLive: {
    title: '{{duration}} से लाइव नहीं है।',
    advice: 'ऐप अपने आप फिर जुड़ेगा। {{linkAdvice}}',
  },
  audioLost: {
    title: 'माइक्रोफ़ोन से आवाज़ नहीं आ रही',
    advice: 'फ़ोन पर कॉल चल रही हो तो काट दें।',
  },
  batteryLow: { title: 'बैटरी 20% से कम है', advice: 'चार्जर तुरंत लगाएँ।' },
  chargerUnplugged: { title: 'चार्जर निकल गया है', advice: 'तार और सॉकेट जाँचें।' },
  deviceHot: { title: 'फ़ोन गरम है', advice: 'इसे छाया में रखें और कवर हटा दें।' },
  encoderShared: {
    title: 'रिकॉर्डिंग की गुणवत्ता स्ट्रीम जैसी रहेगी',
    advice: 'इस फ़ोन पर कमज़ोर नेटवर्क से दोनों घटती हैं।',
  },
  appDirectoryUsed: {
    title: 'रिकॉर्डिंग ऐप के अपने फ़ोल्डर में हो रही है',
    advice: 'ऐप हटाने पर यह मिट जाएगी।',
  },
  doNotDisturbMissing: { title: '“परेशान न करें” बंद है', advice: 'कॉल आए तो काट दें।' },
};

export const notices: typeof en.notices = {
  storageLow: {
    title: 'स्टोरेज कम है: {{freeSpace}} बाकी',
    advice: 'भरने पर रिकॉर्डिंग रुक जाएगी। पर्यवेक्षक को बताएँ।',
  },
  sdCardRemoved: { title: 'SD कार्ड निकाला गया', advice: 'रिकॉर्डिंग फ़ोन के स्टोरेज में जारी है।' },
  sdCardFull: { title: 'SD कार्ड भर गया', advice: 'रिकॉर्डिंग फ़ोन के स्टोरेज में जारी है।' },
  sdCardFailed: { title: 'SD कार्ड में सेव नहीं हो रहा', advice: 'रिकॉर्डिंग फ़ोन के स्टोरेज में जारी है।' },
  recordingResumed: { title: 'रिकॉर्डिंग फिर शुरू हो गई', advice: 'अब कुछ करने की ज़रूरत नहीं है।' },
  clockChanged: {
    title: 'फ़ोन की घड़ी बदल गई',
    advice: 'कोई फ़ुटेज नहीं खोई। तस्वीर पर समय जाँच लें।',
  },
};
