// Loads the development data before the screenshots project runs.
import { test as setup } from '@playwright/test'

setup('seed the development data', async () => {
  // Imported here because Playwright also loads this file when no backend is running, as for `--list`.
  const { seedDevData } = await import('../../../dev/seed/seedDevData.js')
  await seedDevData()
})
