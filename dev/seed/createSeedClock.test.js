// Tests the conversion of sample clock times.
import { createSeedClock } from './createSeedClock.js'

test.each([
  ['2027-03-09T16:42:00Z', '2027-03-09T16:00:00.000Z'],
  ['2027-03-09T16:39:59Z', '2027-03-09T15:30:00.000Z'],
  ['2027-03-10T06:11:00Z', '2027-03-10T05:30:00.000Z'],
])("at %s, today's 10:00 is the round time %s", (now, expectedTime) => {
  const getTimeMs = createSeedClock(Date.parse(now))

  expect(new Date(getTimeMs(0, '10:00')).toISOString()).toBe(expectedTime)
})

test('keeps the clock time of another day across a daylight saving change', () => {
  const getTimeMs = createSeedClock(Date.parse('2027-03-13T16:42:00Z'))

  expect(new Date(getTimeMs(1, '09:00')).toISOString()).toBe('2027-03-14T14:00:00.000Z')
})
