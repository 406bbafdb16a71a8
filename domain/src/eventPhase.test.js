import { getEventPhase } from './eventPhase.js'

test.each([
  ['planning', 50, 'upcoming'],
  ['planning', 100, 'ongoing'],
  ['planning', 201, 'past'],
  ['live', 50, 'ongoing'],
  ['live', 201, 'ongoing'],
  ['closed', 150, 'past'],
])('a %s event from 100 to 200 at time %d is %s', (status, nowMs, expected) => {
  expect(getEventPhase({ status, startsAt: 100, endsAt: 200 }, nowMs)).toBe(expected)
})
