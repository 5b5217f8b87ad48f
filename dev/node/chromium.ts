import { existsSync } from 'node:fs'
import path from 'node:path'

import type { LaunchOptions } from '@playwright/test'

export function getChromiumLaunchOptions(): LaunchOptions {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory: string) => path.join(directory, 'chromium'))
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
  if (!executablePath) throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  return { executablePath, args: ['--disable-gpu'] }
}
