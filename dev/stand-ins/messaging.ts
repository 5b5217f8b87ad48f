import type { MessageOutcome, Messaging } from '@/platform/messaging'

import { PREVIEW_SETTING_PREFIX, readPreviewSetting } from './preview-storage'

/** Stores `message` in the setting `lastMessage`, and returns the setting `messageOutcome`. */
async function storeMessage(message: object): Promise<MessageOutcome> {
  localStorage.setItem(`${PREVIEW_SETTING_PREFIX}lastMessage`, JSON.stringify(message))
  return (readPreviewSetting('messageOutcome') as MessageOutcome | null) ?? 'sent'
}

export const messaging: Messaging = {
  composeSms: (phoneNumber, text) => storeMessage({ phoneNumber, text }),
  shareText: (text) => storeMessage({ text }),
}
