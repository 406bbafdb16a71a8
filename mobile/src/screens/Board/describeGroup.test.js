// Tests the headers of time slots around midnight and daylight-saving changes.
import { buildItem } from '../../../../tests/support/buildItem.js'
import { groupBySchedule } from '../../store/board/schedule.js'
import { describeGroup } from './describeGroup.js'

test.each([
  {
    description: 'after midnight, a 23:00 strike is on the day before',
    now: '03-12T00:30-06:00',
    startTimes: ['03-11T23:00-06:00', '03-12T01:15-06:00'],
    expectedHeaders: ['Yesterday, 11:00 PM (1 item)', '1:00 AM (in 30 min)'],
  },
  {
    description: 'the repeated hour at the end of daylight-saving time names its zone',
    now: '11-07T01:40-05:00',
    startTimes: ['11-07T01:00-05:00', '11-07T01:00-06:00'],
    expectedHeaders: ['1:00 AM (1 item)', '1:00 AM CST (in 20 min)'],
  },
  {
    description: 'the time until the next slot leaves out the hour that daylight-saving time skips',
    now: '03-14T01:50-06:00',
    startTimes: ['03-14T03:00-05:00'],
    expectedHeaders: ['3:00 AM CDT (in 10 min)'],
  },
])('$description', ({ now, startTimes, expectedHeaders }) => {
  const clock = { timeZone: 'America/Chicago', nowMs: Date.parse(`2027-${now}`) }
  const items = startTimes.map((time) => buildItem({ startsAt: Date.parse(`2027-${time}`) }))

  const headers = groupBySchedule(items, clock).map((group) => describeGroup(group, clock))

  expect(headers.map(({ title, caption }) => `${title} (${caption})`)).toEqual(expectedHeaders)
})
