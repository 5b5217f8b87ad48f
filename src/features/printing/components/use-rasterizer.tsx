import { withTimeout } from 'es-toolkit'
import { useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useServices } from '@/hooks/use-services'

import { usePrintFontLoader } from './use-print-fonts'
import { parseRasterReply, RASTER_SCRIPT, renderRasterPage } from '../receipt/raster-page'
import type { Rasterizer, RasterRequest } from '../receipt/receipt-encoder'

const RASTER_TIMEOUT_MS = 30_000

interface RasterJob {
  id: number
  html: string
  resolve(message: string): void
}

/** `rasterViews` must be rendered: it has an invisible WebView for each call in progress. */
export function useRasterizer(): { rasterizeRows: Rasterizer; rasterViews: ReactNode } {
  const { HtmlView } = useServices()
  const loadFonts = usePrintFontLoader()
  const [jobs, setJobs] = useState<RasterJob[]>([])
  const nextIdRef = useRef(0)

  async function rasterizeRows(request: RasterRequest): Promise<Uint8Array[]> {
    const id = nextIdRef.current++
    const html = renderRasterPage(request, await loadFonts())
    const reply = new Promise<string>((resolve) =>
      setJobs((current) => [...current, { id, html, resolve }]),
    )
    try {
      return parseRasterReply(await withTimeout(() => reply, RASTER_TIMEOUT_MS))
    } finally {
      setJobs((current) => current.filter((job) => job.id !== id))
    }
  }

  const rasterViews = jobs.map(({ id, html, resolve }) => (
    <View key={id} aria-hidden style={styles.invisible}>
      <HtmlView html={html} title="" script={RASTER_SCRIPT} onMessage={resolve} />
    </View>
  ))
  return { rasterizeRows, rasterViews }
}

const styles = StyleSheet.create({
  invisible: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
})
