import type * as en from '../en'

export const sync: typeof en.sync = {
  downloadingTitle: 'आपका हिसाब आ रहा है',
  downloadingMessage: 'यह हर फ़ोन पर एक ही बार होता है।',
  indicator: {
    synced: 'सिंक हो गया',
    syncing: 'सिंक हो रहा है',
    offline: 'ऑफ़लाइन',
    offlinePending: 'ऑफ़लाइन · {{count}} बाकी',
    failing: 'फिर कोशिश जारी',
    rejected: '{{count}} सेव नहीं हुए',
  },
}
