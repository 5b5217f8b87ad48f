/** Counts component renders through the hook that React gives its developer tools. */
import type { Page } from '@playwright/test'

interface Fiber {
  flags: number
  child: Fiber | null
  sibling: Fiber | null
  alternate: Fiber | null
}

declare global {
  interface Window {
    renderCount: number
  }
}

/** Call before the page loads. */
export async function installRenderCounter(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const PERFORMED_WORK_FLAG = 1

    function countRenders(fiber: Fiber): number {
      let renderCount = fiber.flags & PERFORMED_WORK_FLAG
      const isSubtreeSkipped = fiber.child === fiber.alternate?.child
      if (isSubtreeSkipped) return renderCount
      for (let child = fiber.child; child; child = child.sibling) renderCount += countRenders(child)
      return renderCount
    }

    Object.assign(window, {
      renderCount: 0,
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        renderers: new Map(),
        inject: () => 1,
        onCommitFiberRoot(_rendererId: number, root: { current: Fiber }) {
          window.renderCount += countRenders(root.current)
        },
      },
    })
  })
}

/** The number of component renders while `action` runs. */
export async function countRendersDuring(page: Page, action: () => Promise<void>): Promise<number> {
  const initialCount = await page.evaluate(() => window.renderCount)
  await action()
  return (await page.evaluate(() => window.renderCount)) - initialCount
}
