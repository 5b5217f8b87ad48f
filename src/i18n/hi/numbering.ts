import type * as en from '../en'

export const numbering: typeof en.numbering = {
  title: 'बिल नंबर',
  sections: {
    sales: 'बिक्री',
    purchase: 'खरीद',
  },
  example: 'उदाहरण',
  prefix: 'प्रीफ़िक्स',
  startNumber: 'शुरुआती नंबर',
  startHint: 'शुरुआती नंबर {{fiscalYear}} के लिए है। हर अप्रैल में नंबर फिर 1 से शुरू होते हैं।',
  raiseTitle: '{{number}} से शुरू करें?',
  raiseMessage: 'इससे नीचे के बचे हुए नंबर छूट जाएँगे। इस साल इसे दोबारा घटा नहीं सकेंगे।',
  raiseConfirm: 'यहीं से शुरू करें',
  saved: 'बिल नंबर सेव हो गए',
  errors: {
    prefixTooLong: 'ज़्यादा से ज़्यादा {{maxLength}} अक्षर रखें। GST में बिल नंबर 16 अक्षर तक ही हो सकता है।',
    prefixCharacters: 'सिर्फ़ A से Z तक के अक्षर और अंक लिखें।',
    prefixStart: 'X को छोड़कर किसी अक्षर से शुरू करें।',
    prefixTaken: 'यह प्रीफ़िक्स दूसरी दुकान या दूसरे तरह के बिल में इस्तेमाल हो चुका है।',
    startInvalid: 'पूरा नंबर लिखें, जैसे 451।',
    startBelowMinimum: '{{minimum}} या उससे बड़ा नंबर लिखें। इसे सिर्फ़ बढ़ा सकते हैं।',
    startLowered: 'दूसरे फ़ोन से इससे बड़ा नंबर पहले ही सेट हो चुका है।',
    numberTooLong: 'GST में बिल नंबर 16 अक्षर तक ही हो सकता है। प्रीफ़िक्स या शुरुआती नंबर छोटा रखें।',
  },
}
