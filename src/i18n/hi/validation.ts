import type * as en from '../en'

export const validation: typeof en.validation = {
  required: 'यह भरना ज़रूरी है।',
  tooLong: 'ज़्यादा से ज़्यादा {{maxLength}} अक्षर लिखें।',
  positive: 'शून्य से ज़्यादा लिखें।',
  negative: 'यह शून्य से कम नहीं हो सकता।',
  phone: '10 अंकों का फ़ोन नंबर लिखें।',
  email: 'you@example.com जैसा ईमेल लिखें।',
  amount: {
    invalid: '1,200.50 जैसी रकम लिखें।',
    tooLarge: 'रकम ₹1,000 करोड़ से ज़्यादा नहीं हो सकती।',
  },
  quantity: {
    invalid: 'मात्रा दशमलव के 3 अंकों तक लिखें।',
    tooLarge: 'मात्रा 100 करोड़ से ज़्यादा नहीं हो सकती।',
  },
  percent: {
    invalid: '12.5 जैसा प्रतिशत लिखें।',
    tooLarge: 'यह 100% से ज़्यादा नहीं हो सकता।',
  },
  days: {
    invalid: 'पूरे दिनों की संख्या लिखें।',
    tooLarge: 'यह 3,650 दिन से ज़्यादा नहीं हो सकता।',
  },
}
