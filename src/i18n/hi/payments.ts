import type * as en from '../en'

export const payments: typeof en.payments = {
  errors: {
    walkInPayment: 'यह पेमेंट काउंटर बिल का है। बिल को बदलें या रद्द करें।',
    allocationsExceedPayment: 'बिलों का जोड़ इस पेमेंट से ज़्यादा है।',
    allocationExceedsBalance: 'इस बिल पर सिर्फ़ {{amount}} बाकी है।',
  },
}
