import type * as en from '../en'

export const auth: typeof en.auth = {
  tagline: 'बिल, स्टॉक और GST\nआपकी हर दुकान के लिए।',
  benefits: {
    offline: 'बिना इंटरनेट के चलता है',
    printing: 'A4 और थर्मल प्रिंटर पर प्रिंट',
    stores: 'सारी दुकानें और स्टाफ़, फ़्री',
  },
  otherLanguage: 'English',
  emailPlaceholder: 'you@example.com',
  sendCode: 'कोड भेजें',
  or: 'या',
  google: 'Google से आगे बढ़ें',
  signingIn: 'साइन इन हो रहा है',
  codeTitle: 'अपना ईमेल देखें',
  codeSent: '{{email}} पर 6 अंकों का कोड भेजा है। यह 10 मिनट तक चलेगा।',
  code: 'साइन इन कोड',
  resend: 'कोड दोबारा भेजें',
  resendCountdown: '{{seconds}} सेकंड बाद दोबारा भेजें',
  resent: 'नया कोड भेज दिया',
  endReason: {
    signed_out: 'आप साइन आउट हो गए हैं।',
    expired: 'फिर से साइन इन करें। आपका काम इस फ़ोन में सेव है।',
    wrong_pins: 'कई बार गलत PIN डाला गया। फिर से साइन इन करें, आपका काम सेव है।',
    account_deleted: 'आपका अकाउंट डिलीट हो गया है।',
  },
  errors: {
    invalidCode: 'कोड गलत है या पुराना हो गया है। फिर से डालें या नया कोड मँगाएँ।',
    mailFailed: 'ईमेल नहीं जा पाया। थोड़ी देर में फिर कोशिश करें।',
    emailUnverified: 'उस अकाउंट का ईमेल वेरिफ़ाई नहीं है। ईमेल कोड से साइन इन करें।',
    providerFailed: 'साइन इन नहीं हो पाया। फिर कोशिश करें या ईमेल कोड इस्तेमाल करें।',
    noPlayServices: 'इसके लिए फ़ोन में Google Play services चाहिए। ईमेल कोड इस्तेमाल करें।',
  },
}
