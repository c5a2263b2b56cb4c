import type { en } from '../en';

export const home: typeof en.home = {
  title: 'होम',
  booth: 'AC\u00A0{{acNumber}} · PS\u00A0{{psNumber}}{{psSuffix}}',
  savedProfile: 'सेव की गई प्रोफ़ाइल',
  server: 'सर्वर',
  video: 'वीडियो',
  storage: 'स्टोरेज',
  lastSession: 'पिछला सत्र',
  openSummary: 'सारांश खोलें',
  liveFor: '{{duration}} लाइव',
  noSession: 'अभी कोई प्रसारण नहीं हुआ। तस्वीर जाँचकर शुरू करने के लिए पूर्व-जाँच खोलें।',
  recovery_one: 'पिछला सत्र अचानक बंद हुआ — {{count}} खंड वापस मिला',
  recovery_other: 'पिछला सत्र अचानक बंद हुआ — {{count}} खंड वापस मिले',
  resume: 'प्रसारण फिर शुरू करें',
};

export const summary: typeof en.summary = {
  title: 'सत्र का सारांश',
  started: 'शुरू: {{date}}',
  ended: 'समाप्त: {{date}}',
  liveTime: 'कुल लाइव समय',
  reconnects: 'कनेक्शन टूटा',
  fragments: 'खंड',
  totalSize: 'कुल आकार',
  wholeDay: 'इस बूथ का पूरा दिन',
  completed: 'पूरा हुआ',
  crashed: 'बीच में रुका',
  notFound: 'यह सत्र इस फ़ोन पर नहीं है। इसकी फ़ुटेज रिकॉर्डिंग में देखें।',
};
