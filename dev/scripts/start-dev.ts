/** `npm run dev`: starts the API and the preview from their dev entries. */
import { once } from 'node:events'

import { DEV_DIRECTORY } from './paths'
import { DEMO_LOGINS } from '../demo/demo-logins'
import { createDemoShop, hasDemoShop } from '../demo/demo-shop'
import { findFreePort, startApiServer } from '../node/api-server'
import { spawnExpo } from '../node/expo'

const API_PORT = 8000
const PREVIEW_PORT = 8081
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`

async function startDev(): Promise<void> {
  await findFreePort(PREVIEW_PORT)
  const api = await startApiServer({
    port: API_PORT,
    previewOrigin: PREVIEW_URL,
    isPersistent: true,
  })
  const expo = spawnExpo(
    DEV_DIRECTORY,
    ['start', '--web', '--localhost', '--port', String(PREVIEW_PORT)],
    { BROWSER: 'none' },
  )
  const expoExit = once(expo, 'exit')
  process.once('exit', () => expo.kill())

  if (!(await hasDemoShop(api, DEMO_LOGINS))) {
    console.log('Loading the demo shop. This happens once.')
    await createDemoShop(api, DEMO_LOGINS)
  }
  console.log(`\nAPI:     ${api.baseUrl}\nPreview: ${PREVIEW_URL}\n`)
  const [exitCode] = await expoExit
  process.exit(exitCode)
}

// Exiting runs the `exit` listeners, which stop both child processes.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit())

startDev().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error)
  process.exit(1)
})
