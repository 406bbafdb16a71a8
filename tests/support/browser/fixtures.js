// Playwright's `test` with an `openDevice` fixture. An uncaught exception on any device fails the test.
import { test as baseTest, expect } from '@playwright/test'
import { PUSH_PERMISSION_KEY } from '../../../dev/fakes/createRelayPush.js'
import { signIn } from './deviceActions.js'

export { expect }
export { captureScreenshots } from './captureScreenshots.js'
export { restartApp, signIn } from './deviceActions.js'

/** Runs in the page. Chromium's fake prompt, without which its headless shell has no camera, always allows access. */
function denyCameraPrompts() {
  if (!navigator.mediaDevices) return
  navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Permission denied', 'NotAllowedError'))
}

/** Removes the routes of `restartApp` first, since a request in one of them would reject when the context closes. */
async function closeContext(context) {
  await Promise.all(context.pages().map((page) => page.unrouteAll({ behavior: 'ignoreErrors' })))
  await context.close()
}

export const test = baseTest.extend({
  /**
   * `openDevice(user, options)` returns a page with storage of its own, signed in unless `user` is null. The page
   * accepts every confirmation dialog. Options other than `hasCamera` and `pushPermission` go to `newContext`.
   */
  async openDevice({ browser, baseURL }, provideFixture, testInfo) {
    const contexts = []
    const uncaughtErrors = []
    const consoleErrors = []

    await provideFixture(
      async (user, { hasCamera = true, pushPermission = 'undetermined', ...contextOptions } = {}) => {
        const localStorage = [{ name: PUSH_PERMISSION_KEY, value: pushPermission }]
        const context = await browser.newContext({
          permissions: hasCamera ? ['camera'] : [],
          storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
          ...contextOptions,
        })
        contexts.push(context)
        if (!hasCamera) await context.addInitScript(denyCameraPrompts)

        const page = await context.newPage()
        page.on('dialog', (dialog) => dialog.accept())
        page.on('pageerror', (error) => uncaughtErrors.push(error.stack || error.message))
        page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()))
        await page.goto('/')
        if (user) await signIn(page, user)
        return page
      },
    )

    if (consoleErrors.length > 0) await testInfo.attach('console errors', { body: consoleErrors.join('\n') })
    await Promise.all(contexts.map(closeContext))
    expect(uncaughtErrors).toEqual([])
  },
})
