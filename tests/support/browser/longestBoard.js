// An event whose every name and list is as long as the layouts must hold.
import { createTestEvent, createTestItem, createTestUser } from '../fixtures.js'

export const LONGEST_TITLE =
  'Re-hang the upstage left delay cluster after the rigging inspection and confirm every trim height with the house manager'
const BLOCKED_REASON =
  'The house electrician has not signed off the 200 A company switch, and the venue will not let the lift back on the floor until the fire marshal has walked both loading corridors with our stage manager.'
const TAGS = [
  'needs-sign-off-from-the-structural-engr',
  'rigging',
  'audio',
  'stage',
  'power',
  'safety',
  'overnight',
  'union',
  'lift',
  'inspection',
]
const LOCATION_NAMES = [
  'The Margaret and Reginald Featherstonehaugh Grand Ballroom, West Wing',
  ...Array.from({ length: 11 }, (_, index) => `Breakout ${index + 1}`),
]
const FIRST_NAMES = ['Maximiliana-Guadalupe', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gus', 'Hal', 'Ivy', 'Jo', 'Kit', 'Lou']

/** Returns `{ event, producer }`. Both items have a 120-character title, 12 assignees and 10 tags. */
export async function createLongestBoard() {
  const users = await Promise.all(
    FIRST_NAMES.map((name) => createTestUser({ displayName: `${name} Wolfeschlegelsteinhausen` })),
  )
  const event = await createTestEvent({
    name: 'The 41st International Symposium on Touring Production and Rigging Safety',
    members: users.map((user) => ({ user, role: 'producer' })),
    locationNames: LOCATION_NAMES,
  })
  const fields = {
    title: LONGEST_TITLE,
    locationId: event.locationIdsByName[LOCATION_NAMES[0]],
    startsAt: Date.now() - 26 * 3_600_000,
    endsAt: Date.now() - 1.5 * 3_600_000,
    assigneeIds: users.map((user) => user.id),
    tags: TAGS,
    checklist: ['Inspect the points', 'Confirm the trims'],
  }
  await createTestItem(event, {
    ...fields,
    itemNumber: '10000',
    status: 'blocked',
    blockedReason: BLOCKED_REASON,
    needsAttention: true,
  })
  await createTestItem(event, { ...fields, status: 'done', completedAt: Date.now() })
  return { event, producer: users[0] }
}
