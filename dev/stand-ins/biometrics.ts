import type { Biometrics } from '@/platform/biometrics'

import { readPreviewSetting } from './preview-storage'

/** The setting `biometrics` is `match` or `mismatch`. Without it, nothing is enrolled. */
export const biometrics: Biometrics = {
  isEnrolled: async () => readPreviewSetting('biometrics') !== null,
  authenticateUser: async () => readPreviewSetting('biometrics') === 'match',
}
