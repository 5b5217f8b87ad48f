import { openSettings, openURL } from 'expo-linking'

export interface Links {
  openUrl(url: string): Promise<unknown>
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>
}

export const links: Links = { openUrl: openURL, openAppSettings: openSettings }
