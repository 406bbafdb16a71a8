// Tests time slots, their days and the position of the Now line.
import { buildItem, getTitles } from '../../../../tests/support/buildItem.js'
import { formatMonthDay, formatTime, formatZoneName } from '../../utils/eventTime.js'
import { getBoardRows, getRowType } from './boardRows.js'
import { getFirstGroupPerDay, groupBySchedule } from './schedule.js'

const CHICAGO = 'America/Chicago'

function groupStartTimes(startTimes, timeZone) {
  const items = startTimes.map((time) => buildItem({ startsAt: time && Date.parse(`2027-${time}`) }))
  return groupBySchedule(items, { timeZone, nowMs: 0 })
}

test.each([
  {
    description: 'items in one clock hour share a slot',
    timeZone: CHICAGO,
    startTimes: ['03-09T10:00-06:00', '03-09T10:59-06:00', '03-09T11:00-06:00'],
    expectedSlots: ['Mar 9 10:00 AM CST: 2', 'Mar 9 11:00 AM CST: 1'],
  },
  {
    description: 'the same hour on two days is two slots',
    timeZone: CHICAGO,
    startTimes: ['03-09T10:15-06:00', '03-10T10:15-06:00'],
    expectedSlots: ['Mar 9 10:00 AM CST: 1', 'Mar 10 10:00 AM CST: 1'],
  },
  {
    description: 'a 23:00 strike stays on its own day, and work after midnight is on the next',
    timeZone: CHICAGO,
    startTimes: ['03-11T23:00-06:00', '03-12T01:30-06:00'],
    expectedSlots: ['Mar 11 11:00 PM CST: 1', 'Mar 12 1:00 AM CST: 1'],
  },
  {
    description: 'the hour that daylight-saving time skips has no slot',
    timeZone: CHICAGO,
    startTimes: ['03-14T07:30Z', '03-14T08:10Z'],
    expectedSlots: ['Mar 14 1:00 AM CST: 1', 'Mar 14 3:00 AM CDT: 1'],
  },
  {
    description: 'the hour that repeats when daylight-saving time ends is two slots',
    timeZone: CHICAGO,
    startTimes: ['11-07T06:30Z', '11-07T07:10Z'],
    expectedSlots: ['Nov 7 1:00 AM CDT: 1', 'Nov 7 1:00 AM CST: 1'],
  },
  {
    description: 'slots follow the clock of an event whose offset is not a whole hour',
    timeZone: 'Asia/Kolkata',
    startTimes: ['03-09T18:10Z', '03-09T18:40Z'],
    expectedSlots: ['Mar 9 11:00 PM GMT+5:30: 1', 'Mar 10 12:00 AM GMT+5:30: 1'],
  },
])('$description', ({ timeZone, startTimes, expectedSlots }) => {
  const slots = groupStartTimes(startTimes, timeZone).map(
    ({ dayIndex, startsAt, items }) =>
      `${formatMonthDay(dayIndex)} ${formatTime(startsAt, timeZone)} ${formatZoneName(startsAt, timeZone)}: ${items.length}`,
  )

  expect(slots).toEqual(expectedSlots)
})

test('items without a start come last', () => {
  const groups = groupStartTimes(['03-09T10:00Z', null, null], CHICAGO)

  expect(groups.map((group) => [group.type, group.items.length])).toEqual([
    ['slot', 1],
    ['untimed', 2],
  ])
})

test('each day starts at its first slot, and the items without a start count as a day', () => {
  const groups = groupStartTimes(['03-09T10:00-06:00', '03-09T23:00-06:00', '03-10T01:00-06:00', null], CHICAGO)

  expect(getFirstGroupPerDay(groups)).toEqual([groups[0], groups[2], groups[3]])
})

describe('the current time', () => {
  const parseTime = (time) => Date.parse(`2027-03-09T${time}-06:00`)
  const items = ['10:00', '10:45', '13:00'].map((time) => buildItem({ title: time, startsAt: parseTime(time) }))
  const groupAt = (time) => groupBySchedule(items, { timeZone: CHICAGO, nowMs: parseTime(time) })

  test.each([
    ['08:00', 'nowLine header 10:00 10:45 header 13:00'],
    ['10:00', 'header 10:00 nowLine 10:45 header 13:00'],
    ['10:50', 'header 10:00 10:45 nowLine header 13:00'],
    ['12:30', 'header 10:00 10:45 nowLine header 13:00'],
    ['18:00', 'header 10:00 10:45 header 13:00 nowLine'],
  ])('at %s the rows are: %s', (time, expectedRows) => {
    const rows = getBoardRows(groupAt(time))

    expect(rows.map((row) => row.title ?? getRowType(row)).join(' ')).toBe(expectedRows)
  })

  test.each([
    ['08:00', ['10:00', '10:45']],
    ['10:00', ['13:00']],
    ['13:00', []],
  ])('at %s the next slot holds %j', (time, expectedTitles) => {
    const nextSlots = groupAt(time).filter((group) => group.isNext)

    expect(nextSlots.flatMap((slot) => getTitles(slot.items))).toEqual(expectedTitles)
  })

  test('a schedule with no timed item has no Now line', () => {
    const rows = getBoardRows(groupStartTimes([null], CHICAGO))

    expect(rows.map(getRowType)).toEqual(['header', 'card'])
  })
})
