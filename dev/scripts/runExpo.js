// Runs the Expo CLI in a workspace, without an Expo account, telemetry or internet access.
import { execa } from 'execa'

const EXPO_ENV = {
  EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
  EXPO_NO_TELEMETRY: '1',
  // Expo would otherwise advertise the dev server on the local network, even one that listens on loopback.
  EXPO_UNSTABLE_BONJOUR: '0',
  // Headless mode skips network discovery and the debugger download, but also turns off the keyboard commands.
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
}

/** `options` are execa's. */
export function runExpo(workspaceName, expoArguments, { env, ...options } = {}) {
  return execa('expo', expoArguments, {
    cwd: new URL(`../../${workspaceName}`, import.meta.url),
    preferLocal: true,
    stdio: 'inherit',
    env: { ...EXPO_ENV, ...env },
    ...options,
  })
}
