// Tests when an item is late, and by how much.
import { buildItem } from '../../../../tests/support/buildItem.js'
import { getLatenessMs } from './lateness.js'

const parseTime = (time) => time && Date.parse(`2027-03-09T${time}Z`)

test.each([
  // status, start, end, now, minutes late
  ['todo', '10:00', '11:00', '09:59', 0],
  ['todo', '10:00', '11:00', '10:00:59', 0],
  ['todo', '10:00', '11:00', '10:42', 42],
  ['todo', '10:00', '11:00', '11:30', 90],
  ['todo', null, '11:00', '11:30', 30],
  ['todo', null, null, '11:30', 0],
  ['in_progress', '10:00', '11:00', '10:42', 0],
  ['in_progress', '10:00', '11:00', '11:05', 5],
  ['in_progress', '10:00', null, '23:00', 0],
  ['blocked', '09:00', '10:00', '10:42', 42],
  ['done', '09:00', '10:00', '10:42', 0],
])('a %s item from %s to %s is, at %s, %i minutes late', (status, start, end, now, expectedMinutes) => {
  const item = buildItem({ status, startsAt: parseTime(start), endsAt: parseTime(end) })

  expect(getLatenessMs(item, parseTime(now))).toBe(expectedMinutes * 60_000)
})

test('an item whose completion is waiting to be sent is not late', () => {
  const item = buildItem({ startsAt: parseTime('09:00'), pendingCompletion: { actionId: 'action-1' } })

  expect(getLatenessMs(item, parseTime('10:00'))).toBe(0)
})

test.each([
  ['01:30', 0],
  ['02:15', 15],
])('a 23:00–02:00 strike in progress is, at %s, %i minutes late', (now, expectedMinutes) => {
  const strike = buildItem({
    status: 'in_progress',
    startsAt: Date.parse('2027-03-11T23:00-06:00'),
    endsAt: Date.parse('2027-03-12T02:00-06:00'),
  })

  expect(getLatenessMs(strike, Date.parse(`2027-03-12T${now}-06:00`))).toBe(expectedMinutes * 60_000)
})
