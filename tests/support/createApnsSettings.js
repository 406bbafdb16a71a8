// APNs settings with a newly generated signing key, which Apple does not know.
import { generateKeyPairSync } from 'node:crypto'

/** Returns the environment variables that `readApnsConfig` reads. */
export function createApnsSettings() {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  return {
    APNS_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    APNS_KEY_ID: 'TESTKEY001',
    APNS_TEAM_ID: 'TESTTEAM01',
    APNS_BUNDLE_ID: 'test.example.rigday',
  }
}
