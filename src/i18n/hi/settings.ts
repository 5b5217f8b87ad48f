import type * as en from '../en'

export const settings: typeof en.settings = {
  sections: {
    billing: 'बिलिंग',
    books: 'आपका हिसाब',
    phone: 'यह फ़ोन',
  },
  noPrinter: 'कोई प्रिंटर नहीं चुना',
  reminders: 'पेमेंट रिमाइंडर',
  remindersDetail: 'मैसेज और तारीख के अलर्ट',
  notLocked: 'लॉक नहीं है',
  exportDetail: 'आपके पूरे हिसाब की कॉपी',
  theme: {
    title: 'थीम',
    light: 'लाइट',
    dark: 'डार्क',
    system: 'फ़ोन जैसी',
  },
  language: {
    title: 'भाषा',
    system: 'फ़ोन की भाषा',
  },
  crash: {
    screen: {
      title: 'कुछ गड़बड़ हो गई',
      message: 'आपका सेव किया हुआ सारा काम इस फ़ोन में सुरक्षित है।',
      action: 'होम पर जाएँ',
    },
    startup: {
      title: 'तराज़ू खुल नहीं पाया',
      message:
        'देखें कि फ़ोन में जगह खाली है, या फ़ोन रीस्टार्ट करें। तराज़ू अनइंस्टॉल न करें, वरना बिना सिंक हुआ काम मिट जाएगा।',
      action: 'फिर कोशिश करें',
    },
  },
}
