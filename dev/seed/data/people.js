// Everyone in the sample data, by user id.
import { TEST_LOGINS } from '../logins.js'

export const PEOPLE = {
  maya: TEST_LOGINS.producer,
  diego: TEST_LOGINS.lead,
  dana: TEST_LOGINS.vendor,
  theo: TEST_LOGINS.team,
  sam: { ...TEST_LOGINS.firstLogin, mustChangePassword: true },
  noor: TEST_LOGINS.noEvents,
  priya: { email: 'priya@rigday.test', displayName: 'Priya Shah' },
  jordan: { email: 'jordan@rigday.test', displayName: 'Jordan Lee' },
  jose: { email: 'jose@rigday.test', displayName: "José O'Neil" },
  ming: { email: 'li.ming@rigday.test', displayName: '李明' },
}
