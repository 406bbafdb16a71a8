// Tests the board's filters.
import { buildItem, getTitles } from '../../../../tests/support/buildItem.js'
import {
  countFilters,
  EMPTY_FILTERS,
  filterItems,
  NO_LOCATION,
  resolveFilters,
  setDayRangeEnd,
  UNASSIGNED_ID,
} from './filters.js'

const NOW_MS = Date.parse('2027-03-09T10:42-06:00')
const CONTEXT = {
  locations: [{ id: 'hall-a' }, { id: 'hall-b' }],
  members: [{ userId: 'maya' }, { userId: 'theo' }],
  timeZone: 'America/Chicago',
  nowMs: NOW_MS,
}

describe('filterItems', () => {
  const items = [
    buildItem({ title: 'Truss', locationId: 'hall-a', assigneeIds: ['maya', 'theo'], tags: ['rigging', 'stage'] }),
    buildItem({ title: 'Wall', status: 'blocked', locationId: 'hall-b', tags: ['stage'], needsAttention: true }),
    buildItem({ title: 'Chairs', assigneeIds: ['theo'], startsAt: NOW_MS - 600_000, tags: ['__proto__'] }),
    buildItem({ title: 'Wash', status: 'done', locationId: 'deleted-location', assigneeIds: ['removed-member'] }),
  ]

  test.each([
    [{}, ['Truss', 'Wall', 'Chairs', 'Wash']],
    [{ statuses: ['blocked', 'done'] }, ['Wall', 'Wash']],
    [{ locationIds: ['hall-b'] }, ['Wall']],
    [{ locationIds: [NO_LOCATION.id] }, ['Chairs', 'Wash']],
    [{ assigneeIds: ['maya'] }, ['Truss']],
    [{ assigneeIds: [UNASSIGNED_ID] }, ['Wall', 'Wash']],
    [{ assigneeIds: ['maya', UNASSIGNED_ID] }, ['Truss', 'Wall', 'Wash']],
    [{ tags: ['stage'] }, ['Truss', 'Wall']],
    [{ tags: ['__proto__'] }, ['Chairs']],
    [{ flags: ['late'] }, ['Chairs']],
    [{ flags: ['needsAttention'] }, ['Wall']],
    [{ flags: ['late', 'needsAttention'] }, ['Wall', 'Chairs']],
    [{ tags: ['stage'], assigneeIds: ['theo'] }, ['Truss']],
    [{ tags: ['rigging'], statuses: ['done'] }, []],
  ])('%j keeps %j', (filters, expectedTitles) => {
    expect(getTitles(filterItems(items, { ...EMPTY_FILTERS, ...filters }, CONTEXT))).toEqual(expectedTitles)
  })
})

describe('the day range, in Chicago in March 2027', () => {
  const parseTime = (time) => time && Date.parse(`2027-03-${time}`)
  const getMarchDayIndex = (day) => day && Date.UTC(2027, 2, day) / 86_400_000

  test.each([
    // start, end, first day, last day, whether it matches
    ['09T10:00-06:00', '09T11:00-06:00', 9, 9, true],
    ['09T10:00-06:00', '09T11:00-06:00', 10, null, false],
    ['09T10:00-06:00', '09T11:00-06:00', null, 8, false],
    ['09T10:00-06:00', '09T11:00-06:00', null, 9, true],
    // In UTC, this is already the 10th.
    ['09T21:00-06:00', null, 9, 9, true],
    ['09T21:00-06:00', null, 10, 10, false],
    // A strike that crosses midnight.
    ['11T23:00-06:00', '12T02:00-06:00', 11, 11, true],
    ['11T23:00-06:00', '12T02:00-06:00', 12, 12, true],
    ['11T23:00-06:00', '12T00:00-06:00', 12, 12, false],
    ['08T08:00-06:00', '12T08:00-06:00', 10, 10, true],
    ['10T00:00-06:00', null, 10, 10, true],
    [null, '10T17:00-06:00', 10, 10, true],
    [null, null, 1, 31, false],
    // Daylight-saving time starts on the 14th, which has 23 hours.
    ['14T23:30-05:00', null, 14, 14, true],
    ['15T00:30-05:00', null, 14, 14, false],
  ])('a window from %s to %s overlaps days %s to %s: %s', (start, end, firstDay, lastDay, isMatch) => {
    const item = buildItem({ startsAt: parseTime(start), endsAt: parseTime(end) })
    const filters = {
      ...EMPTY_FILTERS,
      firstDayIndex: getMarchDayIndex(firstDay),
      lastDayIndex: getMarchDayIndex(lastDay),
    }

    expect(filterItems([item], filters, CONTEXT).includes(item)).toBe(isMatch)
  })
})

describe('resolveFilters', () => {
  test.each([
    ['returns empty filters when none were saved', undefined, {}],
    ['drops a deleted location', { locationIds: ['hall-a', 'hall-z'] }, { locationIds: ['hall-a'] }],
    ['drops a removed member', { assigneeIds: ['removed-member', 'maya'] }, { assigneeIds: ['maya'] }],
    ['keeps No location', { locationIds: [NO_LOCATION.id] }, { locationIds: [NO_LOCATION.id] }],
    ['keeps Unassigned', { assigneeIds: [UNASSIGNED_ID] }, { assigneeIds: [UNASSIGNED_ID] }],
  ])('%s', (_description, savedFilters, expectedFilters) => {
    expect(resolveFilters(savedFilters, CONTEXT)).toEqual({ ...EMPTY_FILTERS, ...expectedFilters })
  })
})

test.each([
  [{}, 0],
  [{ statuses: ['todo', 'blocked'], tags: ['stage'] }, 3],
  [{ firstDayIndex: 5, lastDayIndex: 7 }, 1],
  [{ flags: ['late'], lastDayIndex: 7 }, 2],
])('countFilters counts %j as %i', (filters, expectedCount) => {
  expect(countFilters({ ...EMPTY_FILTERS, ...filters })).toBe(expectedCount)
})

test.each([
  ['firstDayIndex', 6, 6, 7],
  ['firstDayIndex', 9, 9, 9],
  ['lastDayIndex', 3, 3, 3],
  ['lastDayIndex', null, 5, null],
])('setting %s to %s in the range 5 to 7 gives %s to %s', (field, dayIndex, firstDayIndex, lastDayIndex) => {
  expect(setDayRangeEnd({ firstDayIndex: 5, lastDayIndex: 7 }, field, dayIndex)).toEqual({
    firstDayIndex,
    lastDayIndex,
  })
})
