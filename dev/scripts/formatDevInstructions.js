// The text that `npm run dev` prints once everything is running.
import { LOOPBACK_HOST, PORTS } from '../config.js'
import { TEST_LOGINS } from '../seed/logins.js'

function getPhoneLines(host) {
  if (host === LOOPBACK_HOST) {
    return [
      '  iOS Simulator   Press i (to let Expo install Expo Go on it, start once with EXPO_OFFLINE=0)',
      '  Phone           Install Expo Go and run `npm run dev:lan` instead (also for an Android emulator)',
    ]
  }
  return [`  Phone           On this network, scan the QR code or open exp://${host}:${PORTS.preview} in Expo Go`]
}

export function formatDevInstructions(host) {
  return [
    '',
    'Rigday is running. The first load builds the app, which takes about a minute.',
    'Ctrl-C stops everything and discards the data.',
    '',
    `  Preview         http://localhost:${PORTS.preview} (a private window is a second device)`,
    ...getPhoneLines(host),
    '',
    'Test logins',
    '',
    ...Object.values(TEST_LOGINS).map(
      ({ email, password, displayName }) => `  ${email.padEnd(24)} ${password}   ${displayName}`,
    ),
    '',
  ].join('\n')
}
