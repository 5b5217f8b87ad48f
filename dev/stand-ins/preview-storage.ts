/** The localStorage keys through which tests and developers configure the stand-ins. */
export const SECURE_STORE_PREFIX = 'tarazu.secure.'
export const PREVIEW_SETTING_PREFIX = 'tarazu.preview.'

export function readPreviewSetting(name: string): string | null {
  return localStorage.getItem(PREVIEW_SETTING_PREFIX + name)
}
