import type * as en from '../en'

export const account: typeof en.account = {
  title: 'अकाउंट',
  name: 'आपका नाम',
  changeName: 'नाम बदलें',
  nameSaved: 'नाम सेव हो गया',
  signOut: 'साइन आउट',
  signOutTitle: 'साइन आउट करें?',
  signOutMessage: 'फिर से साइन इन करने के लिए इंटरनेट लगेगा।',
  signOutUnsynced_one:
    '{{count}} बदलाव सिंक नहीं हुआ है। यहाँ फिर से साइन इन करने तक यह सिर्फ़ इसी फ़ोन में रहेगा।',
  signOutUnsynced_other:
    '{{count}} बदलाव सिंक नहीं हुए हैं। यहाँ फिर से साइन इन करने तक ये सिर्फ़ इसी फ़ोन में रहेंगे।',
  delete: 'अकाउंट डिलीट करें',
  deleteKeyword: 'DELETE',
  deleteMessage: 'आप हर फ़ोन से साइन आउट हो जाएँगे और इस फ़ोन से आपका डेटा मिट जाएगा।',
  deleteOwned: 'आपके बिज़नेस आपके और स्टाफ़ के लिए डिलीट हो जाएँगे: {{names}}।',
  deleteJoined: '{{names}} के लिए आपके बनाए बिल आपके नाम के साथ वहीं रहेंगे।',
  deleteUnsynced_one: 'किसी और के बिज़नेस का {{count}} बदलाव सिंक नहीं हुआ है। पहले सिंक करें।',
  deleteUnsynced_other: 'किसी और के बिज़नेस के {{count}} बदलाव सिंक नहीं हुए हैं। पहले सिंक करें।',
}
