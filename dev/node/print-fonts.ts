import { readFileSync } from 'node:fs'

import type { PrintFonts } from '@/features/printing/print-page'

function readFontUri(weight: string): string {
  const filePath = require.resolve(
    `@expo-google-fonts/ibm-plex-sans-devanagari/${weight}/IBMPlexSansDevanagari_${weight}.ttf`,
  )
  return `data:font/ttf;base64,${readFileSync(filePath, 'base64')}`
}

export function readPrintFonts(): PrintFonts {
  return { regularUri: readFontUri('400Regular'), semiboldUri: readFontUri('600SemiBold') }
}
