import { IBMPlexSansDevanagari_400Regular } from '@expo-google-fonts/ibm-plex-sans-devanagari/400Regular'
import { IBMPlexSansDevanagari_500Medium } from '@expo-google-fonts/ibm-plex-sans-devanagari/500Medium'
import { IBMPlexSansDevanagari_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-devanagari/600SemiBold'

import { fontFamilies } from './tokens'

export const FONT_ASSETS = {
  [fontFamilies.regular]: IBMPlexSansDevanagari_400Regular,
  [fontFamilies.medium]: IBMPlexSansDevanagari_500Medium,
  [fontFamilies.semibold]: IBMPlexSansDevanagari_600SemiBold,
}
