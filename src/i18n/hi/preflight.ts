import type { en } from '../en';

export const preflight: typeof en.preflight = {
  title: 'पूर्व-जाँच',
  antiFlicker: 'एंटी-फ़्लिकर',
  antiFlickerHint: 'प्रसारण शुरू होने पर लागू',
  antiFlickerModes: { off: 'बंद', '50': '50 Hz', '60': '60 Hz', auto: 'ऑटो' },
  resolution: 'रिज़ॉल्यूशन',
  checklistFailed: 'फ़ोन की जाँच नहीं हो सकी। आप फिर भी शुरू कर सकते हैं।',
  ready: 'तैयार',
  warning: 'चेतावनी',
  network: {
    name: 'नेटवर्क',
    connected: '{{network}} जुड़ा है',
    weak: '{{network}} सिग्नल कमज़ोर है। हो सके तो फ़ोन की जगह बदलें।',
    offline: 'नेटवर्क नहीं है। रिकॉर्डिंग अभी होगी, लाइव बाद में।',
    notNeeded: 'ज़रूरत नहीं: केवल रिकॉर्डिंग',
  },
  storage: {
    name: 'खाली जगह',
    enough: 'लगभग {{hours}} घंटे',
    low: 'केवल लगभग {{hours}} घंटे। जगह खाली करें।',
    sdCardMissing: 'SD कार्ड नहीं है। फ़ोन में लगभग {{hours}} घंटे की जगह है।',
  },
  battery: {
    name: 'बैटरी',
    charging: '{{batteryPct}}%, चार्ज हो रही है',
    pluggedIn: '{{batteryPct}}%, चार्जर लगा है पर चार्ज नहीं हो रही',
    unplugged: '{{batteryPct}}%, चार्ज नहीं हो रही। चार्जर लगाएँ।',
  },
  doNotDisturb: {
    name: 'परेशान न करें',
    granted: 'शुरू करने पर चालू होगा',
    missing: 'कॉल बाधा डाल सकती है। अनुमति के लिए टैप करें।',
  },
  batteryExemption: {
    name: 'बैटरी ऑप्टिमाइज़ेशन',
    granted: 'छूट मिली है',
    missing: 'लंबा प्रसारण रुक सकता है। छूट के लिए टैप करें।',
  },
  start: 'प्रसारण शुरू करें',
  starting: 'शुरू हो रहा है…',
  startFailed: 'प्रसारण शुरू नहीं हुआ। कैमरा इस्तेमाल कर रहे दूसरे ऐप बंद करके फिर कोशिश करें।',
};
