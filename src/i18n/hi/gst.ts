import type * as en from '../en'

export const gst: typeof en.gst = {
  gstin: 'GSTIN',
  state: 'राज्य',
  taxRate: 'GST दर',
  otherRates: 'दूसरी',
  confirmTitle: 'क्या यह GSTIN सही है?',
  confirmSave: 'फिर भी सेव करें',
  confirmEdit: 'दोबारा देखें',
  gstinProblem: {
    length: 'GSTIN में 15 अक्षर होते हैं। इसमें {{length}} हैं।',
    format: 'GSTIN ऐसा होता है: 27ABCDE1234F1Z5।',
    state_code: 'पहले दो अंक किसी राज्य का कोड नहीं हैं।',
    check_digit: 'इसका आखिरी अक्षर बाकी से मेल नहीं खाता। शायद लिखने में गलती हुई है।',
    entity_number: 'इसका 13वाँ अक्षर 0 है, जो आम तौर पर नहीं होता।',
    retired_state_code: 'इसका राज्य कोड अब चलन में नहीं है।',
  },
}
