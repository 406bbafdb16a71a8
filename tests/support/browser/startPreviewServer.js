// Playwright's global setup: serves the built preview on a free port and publishes its address as PREVIEW_URL.
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import express, { static as serveStatic } from 'express'
import { LOOPBACK_HOST } from '../../../dev/config.js'
import { PREVIEW_DIRECTORY } from '../../../dev/scripts/previewDirectory.js'
import { startServer } from '../../../dev/servers/startServer.js'

/** Returns the function that stops the server. */
export default async function startPreviewServer() {
  if (!existsSync(join(PREVIEW_DIRECTORY, 'index.html'))) {
    throw new Error(`${PREVIEW_DIRECTORY} holds no preview. Run "npm run build:preview" first.`)
  }
  const app = express()
    .use(serveStatic(PREVIEW_DIRECTORY))
    .get('/*deepLink', (request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))

  const { port, stop } = await startServer(app, { host: LOOPBACK_HOST, port: 0 })
  process.env.PREVIEW_URL = `http://${LOOPBACK_HOST}:${port}`
  return stop
}
