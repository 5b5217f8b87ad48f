import { startApiServer } from '@dev/node/api-server'

import { startPreviewServer } from './preview-server'

/** Set `PREVIEW_URL` to use a running `npm run dev` preview instead of exporting one. */
export default async function setUpServers(): Promise<() => Promise<void>> {
  const preview = process.env.PREVIEW_URL ? null : await startPreviewServer()
  process.env.PREVIEW_URL ??= preview?.url
  const api = await startApiServer({ previewOrigin: process.env.PREVIEW_URL })
  process.env.API_URL = api.baseUrl

  return async () => {
    preview?.stop()
    await api.stop()
  }
}
