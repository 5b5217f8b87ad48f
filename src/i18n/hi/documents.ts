import type * as en from '../en'

export const documents: typeof en.documents = {
  errors: {
    overpaid: 'पेमेंट का जोड़ बिल से ज़्यादा है।',
    partyRequired: 'उधार रखने के लिए पार्टी चुनें।',
    noLines: 'कम से कम एक आइटम जोड़ें।',
    tooManyLines: 'एक बिल में ज़्यादा से ज़्यादा {{limit}} आइटम हो सकते हैं।',
    tooManyCharges: 'एक बिल में ज़्यादा से ज़्यादा {{limit}} चार्ज हो सकते हैं।',
    zeroQuantity: 'हर आइटम की मात्रा शून्य से ज़्यादा होनी चाहिए।',
    discountTooLarge: 'छूट आइटमों के जोड़ से ज़्यादा है।',
    negativeTotal: 'कुल रकम शून्य से कम नहीं हो सकती।',
    cancelled: 'रद्द बिल बदला नहीं जा सकता।',
    fiscalYearChanged: 'तारीख इस बिल नंबर के साल {{fiscalYear}} में ही होनी चाहिए।',
  },
}
