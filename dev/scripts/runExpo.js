// Runs the Expo CLI in a workspace, without an Expo account, telemetry or internet access.
import { execa } from 'execa'

/** `options` are execa's. Unless `isLan` is set, Expo neither probes nor advertises on the local network. */
export function runExpo(workspaceName, expoArguments, { isLan = false, env, ...options } = {}) {
  return execa('expo', expoArguments, {
    cwd: new URL(`../../${workspaceName}`, import.meta.url),
    preferLocal: true,
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: isLan ? '0' : '1', ...env },
    ...options,
  })
}
