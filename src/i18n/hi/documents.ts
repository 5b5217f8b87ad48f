import type * as en from '../en'

export const documents: typeof en.documents = {
  linkProblem: {
    sourceMissing: 'जिस बिल से यह बना था, वह नहीं मिल रहा।',
    sourceCancelled: '{{number}} रद्द हो चुका है।',
    overConverted: '{{number}} में जितना माल है, उससे ज़्यादा का बिल या चालान बन गया है।',
    overReturned: '{{number}} में जितना माल है, उससे ज़्यादा वापस हो गया है।',
  },
  errors: {
    overpaid: 'पेमेंट बिल की रकम से ज़्यादा है।',
    partyRequired: 'उधार रखने के लिए पार्टी चुनें।',
    advanceExceeded: 'इस पार्टी का सिर्फ़ {{amount}} एडवांस जमा है।',
    noLines: 'कम से कम एक आइटम जोड़ें।',
    tooManyLines: 'एक बिल में ज़्यादा से ज़्यादा {{limit}} आइटम हो सकते हैं।',
    tooManyCharges: 'एक बिल में ज़्यादा से ज़्यादा {{limit}} चार्ज हो सकते हैं।',
    zeroQuantity: 'हर आइटम की मात्रा शून्य से ज़्यादा होनी चाहिए।',
    discountTooLarge: 'छूट आइटम की कुल रकम से ज़्यादा है।',
    negativeTotal: 'कुल रकम शून्य से कम नहीं हो सकती।',
    cancelled: 'रद्द बिल बदला नहीं जा सकता।',
    fiscalYearChanged: 'तारीख इस बिल नंबर के साल {{fiscalYear}} में ही रहनी चाहिए।',
    cannotLink: '{{number}} से इस तरह का बिल नहीं बन सकता।',
    partyDiffers: 'पार्टी वही होनी चाहिए जो {{number}} में है।',
    lineNotInSource: '{{item}} {{number}} में नहीं है।',
    quantityExceeded: '{{number}} में {{item}} सिर्फ़ {{quantity}} बाकी है।',
    lineAmountExceeded: '{{number}} में {{item}} के सिर्फ़ {{amount}} बाकी हैं।',
    amountExceeded: '{{number}} में से सिर्फ़ {{amount}} की वापसी बाकी है।',
    dateBeforeSource: 'तारीख {{number}} की तारीख {{date}} से पहले की नहीं हो सकती।',
    cancelLinkedFirst: '{{number}} इसी बिल से बना है। पहले उसे रद्द करें।',
    nothingLeft: {
      conversion: '{{number}} में कुछ बाकी नहीं है।',
      return: '{{number}} का सारा माल वापस हो चुका है।',
    },
    lockedBy: {
      conversion: '{{number}} इसी बिल से बना है। पार्टी या वे आइटम बदलने से पहले उसे रद्द करें।',
      return: '{{number}} इस बिल की वापसी है। पार्टी, तारीख, टैक्स, छूट या वे आइटम बदलने से पहले उसे रद्द करें।',
    },
  },
}
