import type * as en from '../en'

export const businesses: typeof en.businesses = {
  createTitle: 'बिज़नेस बनाएँ',
  name: 'बिज़नेस का नाम',
  legalName: 'कानूनी नाम',
  gstinHint: 'ज़रूरी नहीं',
  moreDetails: 'कानूनी नाम, पता',
  created: 'बिज़नेस बन गया',
}
