import { asyncNoop, noop } from 'es-toolkit'

import { showToast } from '@/components/overlay/toast'
import { cryptography } from '@/platform/cryptography'
import { locale } from '@/platform/locale'
import { network } from '@/platform/network'
import type { AppServices } from '@/platform/services'

import { BarcodeCamera } from './barcode-camera'
import { biometrics } from './biometrics'
import { contacts } from './contacts'
import { DatePicker } from './date-picker'
import { filePicker } from './file-picker'
import { fileSharing } from './file-sharing'
import { fontReader } from './font-reader'
import { HtmlView } from './html-view'
import { createIdentityProviders } from './identity-providers'
import { imagePicker } from './image-picker'
import { messaging } from './messaging'
import { createNotifications } from './notifications'
import { pagePrinter } from './page-printer'
import { readPreviewSetting } from './preview-storage'
import { secureStore } from './secure-store'
import { sqlite } from './sqlite'
import { thermalPrinter } from './thermal-printer'
import { TestLogins } from '../demo/test-logins'

const DEV_API_URL = 'http://127.0.0.1:8000'

export function createPreviewServices(): AppServices {
  const apiTransport = { baseUrl: readPreviewSetting('apiUrl') ?? DEV_API_URL }
  return {
    apiTransport,
    ...createIdentityProviders(apiTransport),
    appearance: { setTheme: noop },
    biometrics,
    contacts,
    crashReporter: { reportError: (error) => console.error(error) },
    cryptography,
    filePicker,
    fileSharing,
    fontReader,
    haptics: { signalSuccess: noop },
    imagePicker,
    links: {
      openUrl: async (url) => showToast(`A phone would open ${url}`),
      openAppSettings: async () => showToast('A phone would open the system settings'),
    },
    locale,
    messaging,
    network,
    notifications: createNotifications(localStorage),
    pagePrinter,
    screenPrivacy: { enableProtection: asyncNoop, disableProtection: asyncNoop },
    secureStore,
    sqlite,
    uptime: { getUptimeMs: () => performance.now() },
    thermalPrinter,
    BarcodeCamera,
    DatePicker,
    HtmlView,
    SignInFooter: readPreviewSetting('testLogins') === 'hidden' ? undefined : TestLogins,
  }
}
