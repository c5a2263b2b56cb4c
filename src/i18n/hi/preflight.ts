import type { en } from '../en';

export const preflight: typeof en.preflight = {
  title: 'पूर्व-जाँच',
  antiFlicker: 'एंटी-फ़्लिकर',
  antiFlickerHint: 'प्रसारण शुरू होने पर लागू',
  antiFlickerModes: { off: 'बंद', '50': '50 Hz', '60': '60 Hz', auto: 'ऑटो' },
  resolution: 'रिज़ॉल्यूशन',
  start: 'प्रसारण शुरू करें',
  starting: 'शुरू हो रहा है…',
  startFailed: 'प्रसारण शुरू नहीं हुआ। कैमरा इस्तेमाल कर रहे दूसरे ऐप बंद करके फिर कोशिश करें।',
};
