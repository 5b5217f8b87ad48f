import { isAvailableAsync, sendSMSAsync } from 'expo-sms'
import { Platform, Share } from 'react-native'

/** `unknown` is all that Android reports, whether the user sent the message or went back. */
export type MessageOutcome = 'sent' | 'cancelled' | 'failed' | 'unknown' | 'unavailable'

export interface Messaging {
  /** Opens the system's composer. `phoneNumber` includes the country code. */
  composeSms(phoneNumber: string, text: string): Promise<MessageOutcome>
  shareText(text: string): Promise<MessageOutcome>
}

async function composeSms(phoneNumber: string, text: string): Promise<MessageOutcome> {
  if (!(await isAvailableAsync())) return 'unavailable'
  try {
    return (await sendSMSAsync(phoneNumber, text)).result
  } catch {
    // iOS rejects when sending fails; Android, when there is no default SMS app.
    return Platform.OS === 'ios' ? 'failed' : 'unavailable'
  }
}

async function shareText(text: string): Promise<MessageOutcome> {
  const { action } = await Share.share({ message: text })
  // Android resolves with `sharedAction` as soon as its chooser opens.
  if (Platform.OS === 'android') return 'unknown'
  return action === Share.sharedAction ? 'sent' : 'cancelled'
}

export const messaging: Messaging = { composeSms, shareText }
