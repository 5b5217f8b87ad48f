import { requireNativeModule } from 'expo'
import { Platform } from 'react-native'

/** A clock that the user cannot set, and that runs while the phone sleeps. */
export interface Uptime {
  getUptimeMs(): number
}

interface UptimeModule {
  getElapsedRealtime(): number
}

export const uptime: Uptime = {
  getUptimeMs() {
    if (Platform.OS === 'ios') return performance.now()
    // On Android, `performance.now` stops during sleep. The module is in modules/uptime/.
    return requireNativeModule<UptimeModule>('Uptime').getElapsedRealtime()
  },
}
