import type { en } from '../en';

export const recordings: typeof en.recordings = {
  title: 'रिकॉर्डिंग',
  empty: 'अभी कोई रिकॉर्डिंग नहीं है',
  emptyHint: 'हर प्रसारण यहाँ 10-10 मिनट के खंडों में रिकॉर्ड होता है।',
  openDirectory: 'फ़ोल्डर खोलें',
  noFileManager: 'इस फ़ोन में फ़ाइल मैनेजर नहीं है',
  directoryPath: 'रिकॉर्डिंग यहाँ हैं: {{path}}',
  openDirectoryFailed: 'फ़ोल्डर नहीं खुल सका।',
  fragmentCount_one: '{{count}} खंड',
  fragmentCount_other: '{{count}} खंड',
  marker: {
    writing: 'अधूरा',
    recovered: 'वापस मिला',
    damaged: 'खराब',
    absent: 'SD कार्ड नहीं है',
    missing: 'फ़ाइल नहीं मिली',
  },
  play: '{{time}} चलाएँ',
  share: '{{time}} शेयर करें',
  delete: '{{time}} मिटाएँ',
  noPlayer: 'इस फ़ोन में वीडियो प्लेयर नहीं है। खंड शेयर करके कहीं और देखें।',
  playFailed: 'खंड नहीं चल सका।',
  shareFailed: 'खंड शेयर नहीं हो सका।',
  deleteFailed: 'खंड नहीं मिटाया गया।',
  deleteConfirmation: {
    title: 'यह खंड मिटाना है?',
    body: '{{fileName}} इस फ़ोन से मिट जाएगा। इसे वापस नहीं लाया जा सकता।',
    keep: 'रहने दें',
    confirm: 'मिटाएँ',
  },
  dayLink: 'समयरेखा और सुपुर्दगी',
};
