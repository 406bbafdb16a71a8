// Tests the day sections and times of notifications across time zones.
import { formatNotificationTime, getNotificationSections } from './notificationSections.js'

const timeContext = {
  events: [
    { id: 'chicago', timeZone: 'America/Chicago' },
    { id: 'seattle', timeZone: 'America/Los_Angeles' },
  ],
  phoneTimeZone: 'America/Chicago',
  nowMs: Date.parse('2027-03-09T10:42-06:00'),
}

describe.each([
  ['chicago', '2027-03-09T10:31-06:00', 'Today', '10:31 AM'],
  ['chicago', '2027-03-09T00:30-06:00', 'Today', '12:30 AM'],
  ['chicago', '2027-03-02T16:05-06:00', 'Earlier', 'Mar 2, 4:05 PM'],
  ['seattle', '2027-03-09T10:31-06:00', 'Today', '8:31 AM PST'],
  ['seattle', '2027-03-09T00:30-06:00', 'Earlier', 'Mar 8, 10:30 PM PST'],
  ['removed', '2027-03-09T10:31-06:00', 'Today', '10:31 AM'],
])('a notification of event %s created at %s', (eventId, isoTime, expectedTitle, expectedTime) => {
  const notification = { eventId, createdAt: Date.parse(isoTime) }

  test(`is listed under ${expectedTitle}`, () => {
    const sections = getNotificationSections([notification], timeContext)

    expect(sections.find((section) => section.records.includes(notification)).title).toBe(expectedTitle)
  })

  test(`shows ${expectedTime}`, () => {
    expect(formatNotificationTime(notification, timeContext)).toBe(expectedTime)
  })
})
