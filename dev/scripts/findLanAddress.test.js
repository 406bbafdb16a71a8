// Tests the choice of address for `npm run dev:lan`.
import { findLanAddress } from './findLanAddress.js'

const UNREACHABLE_INTERFACES = {
  lo: [{ family: 'IPv4', internal: true, address: '127.0.0.1' }],
  docker0: [{ family: 'IPv4', internal: false, address: '172.17.0.1' }],
  en5: [{ family: 'IPv4', internal: false, address: '169.254.10.2' }],
}

test('chooses the IPv4 address of a physical interface', () => {
  const en0 = [
    { family: 'IPv6', internal: false, address: 'fe80::1' },
    { family: 'IPv4', internal: false, address: '192.0.2.20' },
  ]

  expect(findLanAddress({ ...UNREACHABLE_INTERFACES, en0 })).toBe('192.0.2.20')
})

test('returns undefined when every interface is loopback, virtual or self-assigned', () => {
  expect(findLanAddress(UNREACHABLE_INTERFACES)).toBeUndefined()
})
