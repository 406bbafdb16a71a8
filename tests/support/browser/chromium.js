// Finds the installed Chromium, and starts it with a fake camera and no background network traffic.
import { existsSync } from 'node:fs'
import { chromium } from '@playwright/test'
import which from 'which'

/** The headless shell comes first because a browser context costs it about half the CPU time. */
const COMMAND_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']

function findChromium() {
  const candidatePaths = [
    ...COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })),
    chromium.executablePath(),
  ]
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find((path) => path && existsSync(path))
  if (!executablePath) throw new Error('Chromium is required, but it is not on PATH and CHROMIUM_PATH is not set.')
  return executablePath
}

export function getChromiumLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--font-render-hinting=none',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--no-proxy-server',
    ],
  }
}
