// Tests the order of events and the descriptions of their dates.
import { formatCurrentDay, formatDatesAndVenue, groupEventsByPhase } from './eventSections.js'

const NOW_MS = Date.parse('2027-03-09T10:42-06:00')

function createEvent(firstDate, lastDate, fields = {}) {
  return {
    startsAt: Date.parse(`${firstDate}T08:00-06:00`),
    endsAt: Date.parse(`${lastDate}T22:00-06:00`),
    timeZone: 'America/Chicago',
    status: 'planning',
    venue: 'Lakeside Hall',
    ...fields,
  }
}

describe('groupEventsByPhase', () => {
  test.each([
    ['2027-03-09', '2027-03-11', 'planning', 'ongoing'],
    ['2027-03-20', '2027-03-20', 'live', 'ongoing'],
    ['2027-03-20', '2027-03-20', 'planning', 'upcoming'],
    ['2027-02-04', '2027-02-04', 'planning', 'past'],
    ['2027-03-09', '2027-03-11', 'closed', 'past'],
  ])('groups an event from %s to %s with status %s under %s', (firstDate, lastDate, status, expectedPhase) => {
    const event = createEvent(firstDate, lastDate, { status })

    expect(groupEventsByPhase([event], NOW_MS)).toEqual({
      ongoing: [],
      upcoming: [],
      past: [],
      [expectedPhase]: [event],
    })
  })

  test('puts the event nearest to now first in each group', () => {
    const [january, february, april, may] = ['01', '02', '04', '05'].map((month) =>
      createEvent(`2027-${month}-01`, `2027-${month}-01`),
    )

    const groups = groupEventsByPhase([may, january, april, february], NOW_MS)

    expect(groups).toEqual({ ongoing: [], upcoming: [april, may], past: [february, january] })
  })
})

test.each([
  ['2027-03-09', '2027-03-11', {}, 'Mar 9 – 11 · Lakeside Hall'],
  ['2026-12-04', '2026-12-04', {}, 'Dec 4, 2026 · Lakeside Hall'],
  ['2027-03-09', '2027-03-09', { timeZone: 'Pacific/Auckland' }, 'Mar 10 · Lakeside Hall'],
  ['2027-03-09', '2027-03-09', { venue: '' }, 'Mar 9'],
])('formatDatesAndVenue describes %s to %s with %j as "%s"', (firstDate, lastDate, fields, expectedText) => {
  expect(formatDatesAndVenue(createEvent(firstDate, lastDate, fields), NOW_MS)).toBe(expectedText)
})

test.each([
  ['2027-03-09', '2027-03-11', 'Day 1 of 3'],
  ['2027-03-07', '2027-03-09', 'Day 3 of 3'],
  ['2027-03-09', '2027-03-09', 'Today'],
  ['2027-03-10', '2027-03-11', 'Setting up'],
  ['2027-03-07', '2027-03-08', 'Wrapping up'],
])('formatCurrentDay describes %s to %s as "%s" on March 9', (firstDate, lastDate, expectedText) => {
  expect(formatCurrentDay(createEvent(firstDate, lastDate), NOW_MS)).toBe(expectedText)
})
