import type * as en from '../en'

export const reportTitles: typeof en.reportTitles = {
  'sales-register': {
    title: 'बिक्री के सारे बिल',
    question: 'मैंने कौन-कौन से बिल बनाए?',
  },
  'sales-by-period': {
    title: 'दिन या महीने की बिक्री',
    question: 'बिक्री बढ़ रही है या घट रही है?',
  },
  'sales-by-weekday': {
    title: 'भीड़ वाले दिन',
    question: 'हफ़्ते के किस दिन ज़्यादा स्टाफ़ चाहिए?',
  },
  'sales-by-staff': {
    title: 'किसने कितना बिल किया',
    question: 'किसने कितना बेचा, छूट दी और वापस लिया?',
  },
  'sales-settlement': {
    title: 'कैश, UPI या उधार',
    question: 'इन बिलों का पेमेंट कैसे हुआ?',
  },
  'sales-returns-register': {
    title: 'वापसी और क्रेडिट नोट',
    question: 'किस बिल पर कितना वापस किया?',
  },
  'discounts-given': {
    title: 'मैंने दी छूट',
    question: 'किन बिलों पर कितनी छूट दी?',
  },
  'extra-charges': {
    title: 'डिलीवरी और पैकिंग चार्ज',
    question: 'आइटम के अलावा क्या बिल किया?',
  },
  'quotation-outcomes': {
    title: 'पक्के और बाकी कोटेशन',
    question: 'कौन से कोटेशन, एस्टिमेट और प्रोफ़ॉर्मा से काम मिला?',
  },
  'pending-sales-orders': {
    title: 'भेजने के बाकी ऑर्डर',
    question: 'क्या भेजने का वादा है और भेजा नहीं?',
  },
  'unbilled-challans': {
    title: 'भेजा, पर बिल नहीं बना',
    question: 'किस डिलीवरी का बिल बाकी है?',
  },
  'cancelled-documents': {
    title: 'रद्द बिल',
    question: 'क्या रद्द हुआ, और किसने बनाया था?',
  },
  'purchase-register': {
    title: 'खरीद के सारे बिल',
    question: 'सप्लायर के कौन से बिल चढ़ाए?',
  },
  'purchases-by-supplier': {
    title: 'किससे खरीदा',
    question: 'किस सप्लायर से कितना माल आता है?',
  },
  'purchases-by-item': {
    title: 'क्या खरीदा',
    question: 'किस माल में पैसा लगा?',
  },
  'purchase-returns-register': {
    title: 'सप्लायर को वापसी',
    question: 'क्या लौटाया या क्लेम किया?',
  },
  'pending-purchase-orders': {
    title: 'आने वाला माल',
    question: 'क्या ऑर्डर किया और अभी मिला नहीं?',
  },
  'supplier-price-comparison': {
    title: 'सबसे सस्ता कौन देता है',
    question: 'यह आइटम किससे खरीदूँ?',
  },
  'party-statement': {
    title: 'पार्टी का खाता',
    question: 'यह बाकी कैसे बना?',
  },
  'party-balances': {
    title: 'लेना है, देना है',
    question: 'किसके साथ मेरा क्या हिसाब है?',
  },
  'receivables-ageing': {
    title: 'उधार कितना पुराना है',
    question: 'कितना पैसा अटक सकता है?',
  },
  'overdue-invoices': {
    title: 'आज किसे याद दिलाएँ',
    question: 'कौन से बिल लेट हैं, और आखिरी बार कब माँगा?',
  },
  'supplier-bills-due': {
    title: 'किसे कब देना है',
    question: 'इस हफ़्ते कितना पैसा चाहिए?',
  },
  'unallocated-credits': {
    title: 'बिना एडजस्ट एडवांस',
    question: 'कौन सा पैसा या जमा किसी बिल में नहीं लगा?',
  },
  'sales-by-customer': {
    title: 'मेरे सबसे अच्छे ग्राहक',
    question: 'कौन सबसे ज़्यादा खरीदता और कमाई देता है?',
  },
  'party-group-summary': {
    title: 'ग्रुप के हिसाब से कारोबार',
    question: 'कौन सा रूट या ग्रुप खरीदता है, और कौन पैसा देता है?',
  },
  'inactive-customers': {
    title: 'जो ग्राहक आना छोड़ गए',
    question: 'किसे फ़ोन करके बुलाऊँ?',
  },
  'customer-payment-speed': {
    title: 'समय पर कौन देता है',
    question: 'किसे और उधार दे सकते हैं?',
  },
  'stock-valuation': {
    title: 'स्टॉक की कीमत',
    question: 'दुकान में कितने का माल रखा है?',
  },
  'stock-by-store': {
    title: 'किस दुकान में है',
    question: 'कौन सा आइटम कहाँ रखा है?',
  },
  'stock-movement-summary': {
    title: 'स्टॉक आया और गया',
    question: 'शुरू का स्टॉक आखिर तक कैसे बदला?',
  },
  'low-stock': {
    title: 'क्या मँगाना है',
    question: 'क्या खत्म हो रहा है?',
  },
  'negative-stock': {
    title: 'माइनस स्टॉक',
    question: 'कहाँ खरीद या ट्रांसफ़र चढ़ाना छूट गया?',
  },
  'unsold-stock': {
    title: 'जो नहीं बिक रहा',
    question: '30, 60 या 90 दिन से क्या नहीं बिका?',
  },
  'stock-ageing': {
    title: 'स्टॉक कितना पुराना है',
    question: 'बिकते हुए आइटम में भी पिछले सीज़न का कितना माल है?',
  },
  'stock-adjustments': {
    title: 'नुकसान और गिनती में सुधार',
    question: 'बिना बिल के क्या बदला?',
  },
  'stock-transfers': {
    title: 'दुकानों के बीच ट्रांसफ़र',
    question: 'क्या कहाँ भेजा?',
  },
  'item-ledger': {
    title: 'एक आइटम का हिसाब',
    question: 'इसका स्टॉक इतना क्यों है?',
  },
  'sales-by-item': {
    title: 'क्या बिका, क्या लौटा',
    question: 'कौन से आइटम सबसे ज़्यादा बिकते और वापस आते हैं?',
  },
  'customer-item-rates': {
    title: 'किस ग्राहक को क्या रेट',
    question: 'इस ग्राहक ने यह आइटम किस रेट पर लिया?',
  },
  'purchase-price-changes': {
    title: 'बदली हुई लागत',
    question: 'किन आइटम का दाम दोबारा देखना है?',
  },
  'price-list': {
    title: 'रेट लिस्ट',
    question: 'भेजने के लिए मेरे दाम, बिना लागत के',
  },
  'item-data-errors': {
    title: 'अधूरे आइटम',
    question: 'किसका दाम, लागत या HSN नहीं है, या बारकोड एक जैसा है?',
  },
  'profit-and-loss': {
    title: 'मुनाफ़ा और नुकसान',
    question: 'हर महीने कितनी कमाई हुई?',
  },
  'profit-by-invoice': {
    title: 'हर बिल पर मुनाफ़ा',
    question: 'किन बिलों में घाटा हुआ?',
  },
  'profit-by-item': {
    title: 'हर आइटम पर मुनाफ़ा',
    question: 'कौन से आइटम कमाते हैं, और कौन से बस बिकते हैं?',
  },
  'store-comparison': {
    title: 'दुकानों की तुलना',
    question: 'कौन सी दुकान अपना खर्चा निकालती है?',
  },
  'expense-register': {
    title: 'सारे खर्चे',
    question: 'किस-किस चीज़ पर खर्च किया?',
  },
  'expenses-by-category': {
    title: 'पैसा कहाँ जाता है',
    question: 'कौन से खर्चे बढ़ रहे हैं?',
  },
  'day-book': {
    title: 'रोज़नामचा',
    question: 'इस दिन क्या-क्या चढ़ाया गया?',
  },
  'cash-book': {
    title: 'गल्ले का कैश',
    question: 'हर दिन कैश कितना बदलना चाहिए था?',
  },
  'cash-flow-by-payment-mode': {
    title: 'पैसा आया और गया',
    question: 'कैश, UPI, कार्ड, बैंक और चेक से कितना लेन-देन हुआ?',
  },
  'payment-register': {
    title: 'सारे पेमेंट',
    question: 'यह UPI या चेक की एंट्री कहाँ है?',
  },

  'gstr1-summary': {
    title: 'GSTR-1 एक नज़र में',
    question: 'किस हिस्से में क्या जाएगा?',
  },
  'gstr1-b2b': {
    title: 'GST ग्राहकों के बिल',
    question: 'ग्राहक किन बिलों पर क्रेडिट लेंगे?',
  },
  'gstr1-b2c-large': {
    title: 'दूसरे राज्यों के बड़े बिल',
    question: 'बिना GSTIN के कौन से बिल ₹1 लाख से ऊपर हैं?',
  },
  'gstr1-b2c-small': {
    title: 'GST के लिए काउंटर की बिक्री',
    question: 'वापसी घटाकर बाकी खुदरा बिक्री कितनी है?',
  },
  'gstr1-credit-notes': {
    title: 'रिटर्न में जाने वाले क्रेडिट नोट',
    question: 'कौन से नोट अलग-अलग दिखाने हैं?',
  },
  'untaxed-sales': {
    title: 'बिना GST की बिक्री',
    question: '0% पर या बिना GST के बिल पर क्या बेचा?',
  },
  'hsn-summary': {
    title: 'HSN के हिसाब से बिक्री',
    question: 'HSN टेबल में क्या जाएगा?',
  },
  'documents-issued': {
    title: 'इस्तेमाल हुए बिल नंबर',
    question: 'कौन से नंबर कटे और कौन से रद्द हुए?',
  },
  'gstr3b-summary': {
    title: 'कितना GST भरना है',
    question: 'GSTR-3B: मेरे हिसाब से कितना टैक्स बनता है?',
  },
  'input-tax-register': {
    title: 'खरीद पर दिया GST',
    question: 'अकाउंटेंट को GSTR-2B से क्या मिलाना है?',
  },
  'gst-by-rate': {
    title: 'दर के हिसाब से GST',
    question: 'हर दर पर कितना लिया और कितना दिया?',
  },
  'gst-data-errors': {
    title: 'फाइलिंग से पहले ठीक करें',
    question: 'किन बिलों में गलती है, या कौन से लॉक के बाद बदले?',
  },
}
