import type * as en from '../en'

export const scanner: typeof en.scanner = {
  title: 'बारकोड स्कैन करें',
  scan: 'स्कैन',
  torchOn: 'टॉर्च जलाएं',
  torchOff: 'टॉर्च बंद करें',
  typeCode: 'बारकोड टाइप करें',
  submitCode: 'यह बारकोड लें',
  denied: 'कैमरे की अनुमति बंद है। बारकोड टाइप करें, या सेटिंग्स में अनुमति दें।',
  unavailable: 'कैमरा चालू नहीं हुआ। बारकोड टाइप करें।',
  unknownCode: 'बारकोड {{code}} का कोई आइटम नहीं है।',
}
