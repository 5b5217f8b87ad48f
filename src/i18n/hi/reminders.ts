import type * as en from '../en'

export const reminders: typeof en.reminders = {
  send: 'रिमाइंडर भेजें',
  sendForBill: '{{number}} का रिमाइंडर भेजें',
  remindedToday: 'आज याद दिलाया',
  remindedAgo_one: 'कल याद दिलाया',
  remindedAgo_other: '{{count}} दिन पहले याद दिलाया',
  sheet: {
    sms: 'SMS भेजें',
    noPhone: 'SMS के लिए इस पार्टी का फ़ोन नंबर नहीं है।',
    addPhone: 'नंबर जोड़ें',
    nothingDue: 'इस पार्टी से कुछ लेना बाकी नहीं है।',
    sent: 'रिमाइंडर भेज दिया',
    confirmTitle: 'क्या आपने भेज दिया?',
    confirmMessage: '{{name}} के खाते में आज का रिमाइंडर दर्ज होगा।',
    confirmYes: 'हाँ, भेज दिया',
    confirmNo: 'नहीं भेजा',
  },
  errors: {
    smsUnavailable: 'इस फ़ोन से SMS नहीं जा सकता। शेयर करके भेजें।',
    smsFailed: 'SMS नहीं गया। फिर से भेजें या शेयर करें।',
    missingPlaceholder: 'मैसेज में {{placeholder}} होना ज़रूरी है।',
    unknownPlaceholder: '{{placeholder}} भरा नहीं जा सकता। नीचे के बटन से चुनें।',
  },
  message: {
    template:
      'नमस्ते {name}, {bills} के {amount} बाकी हैं। पेमेंट की तारीख: {date}। कृपया पेमेंट कर दें। धन्यवाद, {shop}',
    bill: 'बिल {{number}}',
    bills: '{{billCount}} बिलों',
    account: 'आपके खाते',
    balance: 'कुल बाकी: {{amount}}',
    upi: 'UPI से पेमेंट करें: {{upiId}}',
  },
  alert: {
    title_one: 'आज 1 बिल का पेमेंट आना है',
    title_other: 'आज {{count}} बिलों का पेमेंट आना है',
    total: '{{business}}: {{amount}} लेना है',
  },
  list: {
    tabs: {
      overdue: 'लेट',
      today: 'आज',
      upcoming: 'आने वाले',
    },
    empty: {
      overdue: 'किसी बिल की तारीख नहीं निकली',
      today: 'आज किसी बिल की तारीख नहीं है',
      upcoming: 'आगे किसी बिल का पेमेंट बाकी नहीं',
    },
    dateTitle: '{{date}} के बाकी बिल',
    dateEmpty: 'इन बिलों का हिसाब हो गया',
    billCount: 'बिल',
    openBusiness: 'खोलें',
  },
  settings: {
    alerts: 'पेमेंट की तारीख के अलर्ट',
    alertsHint: 'जिस दिन ग्राहक का पेमेंट आना हो, उस दिन नोटिफ़िकेशन',
    time: 'समय',
    notAllowed: 'इस फ़ोन पर Tarazu के नोटिफ़िकेशन बंद हैं।',
    allow: 'चालू करें',
    template: {
      en: 'अंग्रेज़ी में मैसेज',
      hi: 'हिन्दी में मैसेज',
    },
    placeholders: {
      name: 'ग्राहक',
      amount: 'रकम',
      date: 'तारीख',
      bills: 'बिल',
      shop: 'दुकान',
    },
    example: 'उदाहरण',
    exampleName: 'अनिल शर्मा',
    reset: 'पहले वाला मैसेज लगाएँ',
    saved: 'रिमाइंडर की सेटिंग सेव हो गई',
  },
}
