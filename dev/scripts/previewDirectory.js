// Where the browser preview is built, and where Playwright serves it from.
import { join, resolve } from 'node:path'

export const PREVIEW_DIRECTORY = resolve(process.env.PREVIEW_DIRECTORY ?? join(import.meta.dirname, '../dist'))
