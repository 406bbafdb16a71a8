import {
  formatDayRange,
  formatDuration,
  formatTime,
  formatTimestamp,
  formatTimeWindow,
  formatZoneName,
  getDayIndex,
  getEventDays,
  getHourStartMs,
  getNoonMs,
} from './eventTime.js'

const CHICAGO = 'America/Chicago'
const NOW_MS = Date.parse('2027-03-09T10:42-06:00')
const parseTime = (isoTime) => isoTime && Date.parse(isoTime)

test.each([
  ['2027-03-09T06:00Z', CHICAGO, '12:00 AM'],
  ['2027-03-09T18:05Z', CHICAGO, '12:05 PM'],
  ['2027-03-09T04:30Z', 'Asia/Kolkata', '10:00 AM'],
  ['2027-03-14T07:59Z', CHICAGO, '1:59 AM'],
  ['2027-03-14T08:00Z', CHICAGO, '3:00 AM'],
  ['2027-03-14T02:30Z', 'Europe/London', '2:30 AM'],
])('formats %s in %s as %s', (isoTime, timeZone, expected) => {
  expect(formatTime(parseTime(isoTime), timeZone)).toBe(expected)
})

test('shows UTC, labelled as such, for a zone that the phone lacks', () => {
  expect(formatTimeWindow({ startsAt: NOW_MS, endsAt: null }, 'Unknown/Zone', NOW_MS)).toBe('Today, 4:42 PM UTC')
})

test('names a zone without an abbreviation by its offset', () => {
  expect(formatZoneName(NOW_MS, 'Asia/Kolkata')).toBe('GMT+5:30')
})

test.each([
  ['2027-03-09T10:00-06:00', '2027-03-09T11:30-06:00', 'Today, 10:00 – 11:30 AM CST'],
  ['2027-03-10T11:00-06:00', '2027-03-10T13:00-06:00', 'Tomorrow, 11:00 AM – 1:00 PM CST'],
  ['2027-03-09T23:00-06:00', '2027-03-10T02:00-06:00', 'Today, 11:00 PM – Tomorrow, 2:00 AM CST'],
  ['2027-11-07T01:30-05:00', '2027-11-07T01:15-06:00', 'Sun, Nov 7, 1:30 AM CDT – Sun, Nov 7, 1:15 AM CST'],
  ['2027-03-08T09:00-06:00', null, 'Yesterday, 9:00 AM CST'],
  [null, '2027-03-09T12:00-06:00', 'Ends Today, 12:00 PM CST'],
  [null, null, null],
])('formats the window from %s to %s as %s', (start, end, expected) => {
  expect(formatTimeWindow({ startsAt: parseTime(start), endsAt: parseTime(end) }, CHICAGO, NOW_MS)).toBe(expected)
})

test.each([
  ['2027-03-09T00:10-06:00', '12:10 AM'],
  ['2027-03-08T23:50-06:00', 'Mar 8, 11:50 PM'],
])('formats the timestamp %s as %s', (isoTime, expected) => {
  expect(formatTimestamp(parseTime(isoTime), CHICAGO, NOW_MS)).toBe(expected)
})

test('starts an hour on the zone’s clock when the offset is not a whole hour', () => {
  expect(getHourStartMs(parseTime('2027-03-09T10:20+05:30'), 'Asia/Kolkata')).toBe(parseTime('2027-03-09T10:00+05:30'))
})

test('finds noon on a day whose midnight is skipped', () => {
  const noonMs = parseTime('2027-09-05T12:00-03:00')

  expect(getNoonMs(getDayIndex(noonMs, 'America/Santiago'), 'America/Santiago')).toBe(noonMs)
})

test.each([
  ['2027-03-10T00:00-06:00', 'Mar 9'],
  ['2027-03-11T22:00-06:00', 'Mar 9 – 11'],
  ['2027-04-02T12:00-05:00', 'Mar 9 – Apr 2'],
])('formats the days of an event that ends at %s as %s', (end, expected) => {
  const { firstDayIndex, lastDayIndex } = getEventDays({ startsAt: NOW_MS, endsAt: parseTime(end), timeZone: CHICAGO })

  expect(formatDayRange(firstDayIndex, lastDayIndex)).toBe(expected)
})

test.each([
  [42, '42 min'],
  [60, '1 h'],
  [65, '1 h 5 min'],
  [725, '12 h'],
  [2880, '2 days'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes * 60_000)).toBe(expected)
})
