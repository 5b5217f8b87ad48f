import path from 'node:path'

import type { Page } from '@playwright/test'
import type Axe from 'axe-core'

import { OUTPUT_DIRECTORY } from '@dev/scripts/paths'

import { expect } from './fixtures'

const SETTLE_DELAY_MS = 300
const SKELETON_LABEL = /^(Loading|लोड हो रहा है)$/

/** Scales text but not icons, as a phone's font size setting does. It needs mobile emulation. */
const LARGE_TEXT_CSS = `
  body { text-size-adjust: 130% }
  [style*='ionicons' i] { text-size-adjust: 100% }`

/** Labels, roles and contrast. Axe's other rules concern web pages, not a phone's screens. */
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'role-img-alt',
]

/** For `test.use`: the smallest supported screen, in Hindi. */
export const SMALL_HINDI_PHONE = { viewport: { width: 360, height: 640 }, locale: 'hi-IN' }

/**
 * Saves `output/screenshots/<name>.{light,dark,large-text}.png` and checks accessibility in both
 * themes. It first waits for loading skeletons to go, unless `name` contains `loading`.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  if (!name.includes('loading')) {
    await expect(page.getByRole('progressbar', { name: SKELETON_LABEL })).toHaveCount(0)
  }
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    await saveScreenshot(page, `${name}.${colorScheme}`)
    expect.soft(await findAccessibilityViolations(page), `${name} (${colorScheme})`).toEqual([])
  }
  const largeTextStyle = await page.addStyleTag({ content: LARGE_TEXT_CSS })
  await saveScreenshot(page, `${name}.large-text`)
  await largeTextStyle.evaluate((element: Element) => element.remove())
}

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS)
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'screenshots', `${name}.png`) })
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') })
  }
  return page.evaluate(async (rules) => {
    const { axe } = window as unknown as { axe: typeof Axe }
    const { violations } = await axe.run(
      { exclude: '[aria-hidden=true]' },
      { runOnly: rules, iframes: false, resultTypes: ['violations'] },
    )
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
    )
  }, ACCESSIBILITY_RULES)
}
