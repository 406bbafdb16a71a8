// The accounts that the seed creates in the Auth emulator.
const password = 'load-in-2027'

export const TEST_LOGINS = {
  producer: { email: 'producer@rigday.test', password, displayName: 'Maya Okafor' },
  lead: { email: 'lead@rigday.test', password, displayName: 'Diego Ruiz' },
  vendor: { email: 'vendor@rigday.test', password, displayName: 'Dana Kim' },
  team: { email: 'team@rigday.test', password, displayName: 'Theo Brandt' },
  firstLogin: { email: 'firstlogin@rigday.test', password, displayName: 'Sam Whitfield' },
  noEvents: { email: 'noevents@rigday.test', password, displayName: 'Noor Haddad' },
}
