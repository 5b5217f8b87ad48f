import type * as en from '../en'

export const contacts: typeof en.contacts = {
  title: 'कॉन्टैक्ट से जोड़ें',
  search: 'नाम या फ़ोन',
  selectAll: 'सभी चुनें',
  clearSelection: 'कोई न चुनें',
  duplicateOf: {
    party: '{{name}} नाम से सेव है',
    contact: '{{name}} वाला ही नंबर',
  },
  duplicate: 'डुप्लीकेट',
  add: {
    customer_one: '{{count}} ग्राहक जोड़ें',
    customer_other: '{{count}} ग्राहक जोड़ें',
    supplier_one: '{{count}} सप्लायर जोड़ें',
    supplier_other: '{{count}} सप्लायर जोड़ें',
  },
  added_one: '{{count}} पार्टी जुड़ गई',
  added_other: '{{count}} पार्टियाँ जुड़ गईं',
  emptyTitle: 'जोड़ने के लिए कोई कॉन्टैक्ट नहीं',
  emptyMessage: 'भारतीय फ़ोन नंबर वाला कोई कॉन्टैक्ट नहीं मिला।',
  deniedTitle: 'कॉन्टैक्ट की इजाज़त बंद है',
  deniedMessage: 'फ़ोन बुक से पार्टी चुनने के लिए सेटिंग में इजाज़त दें। सिर्फ़ आपके चुने हुए नाम और नंबर सेव होंगे।',
  limited: 'तराज़ू को सिर्फ़ आपके शेयर किए कॉन्टैक्ट दिखते हैं।',
  shareMore: 'और शेयर करें',
}
