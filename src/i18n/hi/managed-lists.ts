import type * as en from '../en'

export const managedLists: typeof en.managedLists = {
  saved: '{{name}} सेव हो गया',
  deleteTitle: '{{name}} हटाएँ?',
  deleted: '{{name}} हटा दिया',
  duplicateName: 'यह नाम पहले से लिस्ट में है।',
  party_group: {
    label: 'ग्रुप',
    title: 'पार्टी ग्रुप',
    new: 'नया ग्रुप',
    edit: 'ग्रुप बदलें',
    emptyTitle: 'अभी कोई ग्रुप नहीं',
    emptyMessage: 'पार्टियों को इलाके या धंधे से बाँटें, जैसे थोक या होटल।',
    deleteMessage: 'जो पार्टियाँ इस ग्रुप में हैं वे इसी में रहेंगी। नई पार्टी इसमें नहीं जुड़ेगी।',
    usage_one: '{{count}} पार्टी',
    usage_other: '{{count}} पार्टियाँ',
  },
  expense_category: {
    label: 'कैटेगरी',
    title: 'खर्चे की कैटेगरी',
    new: 'नई कैटेगरी',
    edit: 'कैटेगरी बदलें',
    emptyTitle: 'कोई कैटेगरी नहीं',
    emptyMessage: 'हर तरह के खर्चे के लिए एक जोड़ें, जैसे किराया।',
    deleteMessage: 'पुराने खर्चे इसी कैटेगरी में रहेंगे। नए खर्चे इसमें नहीं लिखे जाएँगे।',
    usage_one: '{{count}} खर्चा',
    usage_other: '{{count}} खर्चे',
  },
}
