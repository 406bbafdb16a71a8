// Saves the current screen in both colour schemes and at each device size.
import { join } from 'node:path'

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../../screenshots')
const SIZES = (process.env.SCREENSHOT_SIZES ?? '360x640,390x844,1024x768').split(',')
const COLOR_SCHEMES = ['light', 'dark']
const QUIET_PERIOD_MS = 150
const SETTLE_TIMEOUT_MS = 1200

/** Runs in the page. A looping animation never stops changing the document, hence the timeout. */
async function waitForStableDocument({ quietPeriodMs, timeoutMs }) {
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))
  const startMs = performance.now()
  let lastMutationMs = startMs
  const observer = new MutationObserver(() => (lastMutationMs = performance.now()))
  observer.observe(document.body, { subtree: true, childList: true, attributes: true })

  const isStable = () =>
    performance.now() - lastMutationMs > quietPeriodMs && [...document.images].every((image) => image.complete)
  while (!isStable() && performance.now() - startMs < timeoutMs) await new Promise(requestAnimationFrame)
  observer.disconnect()
}

async function applyDisplay(page, { viewport, colorScheme }) {
  await page.setViewportSize(viewport)
  await page.emulateMedia({ colorScheme })
  await page.evaluate(waitForStableDocument, { quietPeriodMs: QUIET_PERIOD_MS, timeoutMs: SETTLE_TIMEOUT_MS })
}

/** Writes screenshots/NAME-WIDTHxHEIGHT-SCHEME.png, then restores the page's size and colour scheme. */
export async function captureScreenshots(page, name) {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches)
  const originalDisplay = { viewport: page.viewportSize(), colorScheme: isDark ? 'dark' : 'light' }

  for (const size of SIZES) {
    const [width, height] = size.split('x').map(Number)
    for (const colorScheme of COLOR_SCHEMES) {
      await applyDisplay(page, { viewport: { width, height }, colorScheme })
      await page.screenshot({
        path: join(OUTPUT_DIRECTORY, `${name}-${size}-${colorScheme}.png`),
        animations: 'disabled',
      })
    }
  }
  await applyDisplay(page, originalDisplay)
}
