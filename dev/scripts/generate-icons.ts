/** Renders the PNG files in assets/ from assets/logo.svg. */
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { chromium } from '@playwright/test'

import { lightColors } from '@/theme/tokens'

import { ROOT_DIRECTORY } from './paths'
import { getChromiumLaunchOptions } from '../node/chromium'

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets')

const IMAGES = [
  {
    name: 'icon',
    size: 1024,
    logoShare: 0.64,
    css: `background: ${lightColors.navigationBackground}`,
  },
  // Android masks all but the central 61% of an adaptive icon.
  { name: 'adaptive-icon', size: 1024, logoShare: 0.48, css: '' },
  { name: 'splash-icon', size: 512, logoShare: 0.8, css: '' },
  { name: 'notification-icon', size: 96, logoShare: 0.92, css: 'filter: brightness(0) invert(1)' },
  { name: 'logo', size: 256, logoShare: 1, css: '' },
]

async function generateIcons(): Promise<void> {
  const logo = readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8')
  const browser = await chromium.launch(getChromiumLaunchOptions())
  for (const { name, size, logoShare, css } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } })
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; ${css} }
      svg { width: ${logoShare * size}px }
    </style>${logo}`)
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, `${name}.png`),
      omitBackground: name !== 'icon',
    })
  }
  await browser.close()
}

void generateIcons()
