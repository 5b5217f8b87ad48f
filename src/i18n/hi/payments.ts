import type * as en from '../en'

export const payments: typeof en.payments = {
  title: 'पेमेंट',
  search: 'पार्टी या रेफ़रेंस',
  record: 'पेमेंट लिखें',
  emptyTitle: 'अभी कोई पेमेंट नहीं',
  emptyMessage: 'आया और दिया हुआ पैसा यहाँ दिखेगा।',
  directionFilter: 'आया या गया',
  direction: {
    in: 'पैसा आया',
    out: 'पैसा गया',
  },
  action: {
    sales: {
      in: 'पेमेंट लें',
      out: 'पैसा लौटाएँ',
    },
    purchase: {
      in: 'रिफ़ंड लें',
      out: 'पेमेंट दें',
    },
  },
  party: 'पार्टी',
  store: 'दुकान',
  mode: 'तरीका',
  reference: 'रेफ़रेंस',
  refund: 'रिफ़ंड',
  cancelledLabel: 'रद्द',
  cashPurchase: 'नकद खरीद',
  unusedAmount: '{{amount}} बचा',
  byMode: {
    in: {
      cash: 'नकद मिला',
      upi: 'UPI से मिला',
      card: 'कार्ड से मिला',
      bank: 'बैंक में मिला',
      cheque: 'चेक से मिला',
    },
    out: {
      cash: 'नकद दिया',
      upi: 'UPI से दिया',
      card: 'कार्ड से दिया',
      bank: 'बैंक से दिया',
      cheque: 'चेक से दिया',
    },
  },
  form: {
    refundHint: {
      in: 'सप्लायर पैसा लौटा रहा है',
      out: 'आप ग्राहक का पैसा लौटा रहे हैं',
    },
    fullAmount: 'पूरा बकाया',
    save: 'पेमेंट सेव करें',
    saved: 'पेमेंट सेव हो गया',
  },
  allocation: {
    title: 'इन बिलों में',
    left: '{{amount}} बाकी',
    amountFor: '{{title}} की रकम',
    automatic: 'अपने आप',
    showMore: 'और दिखाएँ ({{count}})',
    advance: 'एडवांस में जमा',
    unallocated: 'किसी बिल में नहीं',
  },
  credit: {
    available: 'एडवांस और वापसी के {{amount}} बाकी बिलों में लग सकते हैं।',
    apply: 'लगाएँ',
    confirmTitle: '{{amount}} बाकी बिलों में लगाएँ?',
    confirmMessage: 'पहले सबसे पुराने बिल चुकेंगे। पार्टी का बैलेंस वही रहेगा।',
    applied: 'बिलों में लग गया',
  },
  detail: {
    title: 'पेमेंट',
    cancel: 'पेमेंट रद्द करें',
    cancelTitle: 'यह पेमेंट रद्द करें?',
    cancelMessage:
      '{{amount}} पार्टी के खाते से हट जाएगा और इससे चुके बिल फिर बाकी हो जाएँगे। यह वापस नहीं होगा।',
    keep: 'रहने दें',
    cancelled: 'पेमेंट रद्द हो गया',
  },
  errors: {
    partyRequired: 'पार्टी चुनें।',
    walkInPayment: 'यह पेमेंट काउंटर बिल का है। बिल को ही बदलें या रद्द करें।',
    allocationsExceedPayment: 'बिलों की रकम इस पेमेंट से ज़्यादा है।',
    allocationExceedsBalance: 'इस बिल में सिर्फ़ {{amount}} बाकी है।',
  },
}
