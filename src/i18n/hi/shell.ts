import type * as en from '../en'

export const shell: typeof en.shell = {
  tabs: {
    index: 'होम',
    bills: 'बिल',
    items: 'आइटम',
    parties: 'पार्टी',
    more: 'और',
  },
  addBusinessOrStore: 'बिज़नेस या दुकान जोड़ें',
  addBusiness: 'नया बिज़नेस',
  addBusinessDetail: 'इसका GSTIN, आइटम और पार्टी अलग होंगे',
  addStore: 'नई दुकान',
  addStoreDetail: '{{business}} की दुकान या गोदाम',
  sections: {
    trade: 'पैसा और स्टॉक',
    business: 'आपका बिज़नेस',
    phone: 'यह फ़ोन',
  },
  links: {
    payments: 'पेमेंट',
    expenses: 'खर्चे',
    reports: 'रिपोर्ट',
    stock: 'स्टॉक सुधार और ट्रांसफ़र',
    overdue: 'तारीख निकले बिल',
    profile: 'बिज़नेस प्रोफ़ाइल',
    stores: 'दुकानें',
    staff: 'स्टाफ़',
    import: 'एक्सेल से लाएँ',
    sync: 'सिंक',
    settings: 'सेटिंग',
  },
  notFoundTitle: 'यह पेज मौजूद नहीं है',
  goHome: 'होम पर जाएँ',
}
