// Tests how a schedule's dates, times and durations become instants. The event starts on Friday 16 April 2027.
import { DateTime } from 'luxon'
import { writeSheet } from '../../../tests/support/sheetFiles.js'
import { readItemSheet } from './readItemSheet.js'

const CALENDAR = { timeZone: 'America/Chicago', firstDate: DateTime.utc(2027, 4, 16) }

/** Returns each item's local times, such as "Apr 16 09:00 to Apr 16 11:00". */
async function readTimes(lines, calendarFields) {
  const { items } = await readItemSheet(writeSheet(...lines), { ...CALENDAR, ...calendarFields })
  const formatTime = (timeMs) =>
    DateTime.fromMillis(timeMs, { zone: CALENDAR.timeZone, locale: 'en-US' }).toFormat('MMM d HH:mm')
  return items.map(({ startsAt, endsAt }) => [startsAt, endsAt].filter(Boolean).map(formatTime).join(' to '))
}

describe('a time cell', () => {
  test.each([
    ['2:00 p.m.', 'Apr 16 14:00'],
    ['14.30', 'Apr 16 14:30'],
    ['14h30', 'Apr 16 14:30'],
    ['0900-1030', 'Apr 16 09:00 to Apr 16 10:30'],
    ['9-11am', 'Apr 16 09:00 to Apr 16 11:00'],
    ['11–1pm', 'Apr 16 11:00 to Apr 16 13:00'],
    ['2 to 4 PM', 'Apr 16 14:00 to Apr 16 16:00'],
    ['09:00-5:00', 'Apr 16 09:00 to Apr 16 17:00'],
    ['noon', 'Apr 16 12:00'],
    ['10pm - midnight', 'Apr 16 22:00 to Apr 17 00:00'],
    ['22:00-1:30', 'Apr 16 22:00 to Apr 17 01:30'],
    ['9pm - late', 'Apr 16 21:00'],
    ['Sat 22:00 - Mon 02:00', 'Apr 17 22:00 to Apr 19 02:00'],
    ['April 17, 2027 at 3:00 PM', 'Apr 17 15:00'],
    ['2027-04-17 09:00-11:00', 'Apr 17 09:00 to Apr 17 11:00'],
    ['2027-04-17T14:00:00Z', 'Apr 17 09:00'],
    ['17 April 2027', ''],
    ['TBD', ''],
  ])('%s is %j', async (text, expectedTimes) => {
    expect(await readTimes(['Time,Task', `"${text}",A`])).toEqual([expectedTimes])
  })

  test.each([
    ['25:00', 'This is not a time.'],
    ['13:00 AM', 'This is not a time.'],
    ['0.25', 'This is not a time.'],
    ['after lunch', 'This is not a time.'],
    ['2:00', 'This could be a.m. or p.m.'],
    ['14:00-10:00', 'The end is before the start.'],
  ])('%s is refused', async (text, expectedMessage) => {
    await expect(readTimes(['Time,Task', `${text},A`])).rejects.toThrow(
      `column "Time", value "${text}": ${expectedMessage}`,
    )
  })

  test.each([
    ['6:00 PM', '7:30'],
    ['12:00', '01:30'],
  ])('after %s, %s is refused because it may be p.m.', async (previousText, text) => {
    await expect(readTimes(['Time,Task', `${previousText},A`, `${text},B`])).rejects.toThrow('could be a.m. or p.m.')
  })

  test("is refused without a date or the event's first day", async () => {
    await expect(readTimes(['Time,Task', '09:00,A'], { firstDate: undefined })).rejects.toThrow('--date YYYY-MM-DD')
  })
})

describe('a date cell', () => {
  test.each([
    '2027/04/17',
    '17.04.2027',
    '4/17',
    '17-Apr-27',
    'Saturday, April 17th',
    'Day 2',
    'Day Two',
    'Sat 17th',
    'Sat (show day)',
    '4/17/27 0:00',
  ])('%s is 17 April', async (text) => {
    expect(await readTimes(['Date,Time,Task', `"${text}",09:00,A`])).toEqual(['Apr 17 09:00'])
  })

  test.each([
    ['31/04/27', 'This is not a date.'],
    ['Apr 16-18', 'This is not a date.'],
    ['Day 1 & 2', 'This is not a date.'],
    ['Fri - Sat', 'This is not a date.'],
    ['Thu 16 Apr', 'The weekday does not match'],
    ['17', 'This could be a day of the month or of the event.'],
    ['9/10/27', 'This could be day/month or month/day.'],
  ])('%s is refused', async (text, expectedMessage) => {
    await expect(readTimes(['Date,Time,Task', `${text},09:00,A`])).rejects.toThrow(`"${text}": ${expectedMessage}`)
  })

  test('takes its order from another date in the sheet', async () => {
    expect(await readTimes(['Date,Time,Task', '9/10/27,09:00,A', '13/10/27,09:00,B'])).toEqual([
      'Oct 9 09:00',
      'Oct 13 09:00',
    ])
  })

  test('in the other order than the rest of the sheet is refused', async () => {
    await expect(readTimes(['Date,Task', '16/4/27,A', '4/17/27,B'])).rejects.toThrow(
      '"4/17/27": This is not a date in dmy',
    )
  })

  test('without a year is nearest to the event', async () => {
    const path = writeSheet('Date,Time,Task', 'Jan 1,09:00,A')

    const { items } = await readItemSheet(path, { timeZone: 'UTC', firstDate: DateTime.utc(2027, 12, 31) })

    expect(items[0].startsAt).toBe(Date.UTC(2028, 0, 1, 9))
  })

  test('that says tbd does not inherit the date above', async () => {
    expect(await readTimes(['Date,Time,Task', 'Friday,09:00,A', 'tbd,10:00,B'])).toEqual(['Apr 16 09:00', ''])
  })

  test('that is blank is refused when the Day column changes', async () => {
    await expect(readTimes(['Day,Date,Task', 'Friday,16 Apr,A', 'Saturday,,B'])).rejects.toThrow('Row 3, column "Day"')
  })

  test('with a weekday listed before the first day is in the days before the event', async () => {
    expect(await readTimes(['Day,Time,Task', 'Thu,09:00,A', 'Fri,09:00,B'])).toEqual(['Apr 15 09:00', 'Apr 16 09:00'])
  })

  test('with a weekday that occurs twice during the event is refused', async () => {
    const reading = readTimes(['Day,Time,Task', 'Sat,09:00,A'], { lastDate: DateTime.utc(2027, 4, 25) })

    await expect(reading).rejects.toThrow('occurs more than once')
  })
})

describe('a duration cell', () => {
  test.each([
    ['Duration', '1 hr 30 min'],
    ['Duration', '1h30'],
    ['Duration', '1,5 h'],
    ['Duration', '1:30'],
    ['Duration', '90'],
    ['Duration (hrs)', '1.5'],
  ])('under "%s", %s is 90 minutes', async (header, text) => {
    expect(await readTimes([`Time,${header},Task`, `09:00,"${text}",A`])).toEqual(['Apr 16 09:00 to Apr 16 10:30'])
  })

  test('under "Duration (mm:ss)", 5:00 is not read as hours', async () => {
    await expect(readTimes(['Time,Duration (mm:ss),Task', '09:00,5:00,A'])).rejects.toThrow('minutes:seconds')
  })

  test.each(['2', '45:00', '15-20 min'])('%s is refused', async (text) => {
    await expect(readTimes(['Time,Duration,Task', `09:00,${text},A`])).rejects.toThrow(`"Duration", value "${text}"`)
  })
})

describe('row order', () => {
  test('a day heading dates the rows below it', async () => {
    const lines = ['Saturday', 'Time,Task', '09:00,A', 'SUNDAY LOAD-OUT,', '09:00,B', ',Day 4 – Returns', '09:00,C']

    expect(await readTimes(lines)).toEqual(['Apr 17 09:00', 'Apr 18 09:00', 'Apr 19 09:00'])
  })

  test.each(['Revised: 10 April 2027', 'Note: trucks leave Sunday', 'Halls 1-2', 'Crew may take 30 min'])(
    'the row "%s" dates nothing',
    async (text) => {
      expect(await readTimes([text, 'Time,Task', `${text},`, '09:00,A'])).toEqual(['Apr 16 09:00'])
    },
  )

  test.each(['Date: 8 January 2027', 'Draft 12 April', 'Fieldnotes 16 - 18 April 2027', 'Super Sunday Gala'])(
    'the title "%s" dates nothing',
    async (title) => {
      expect(await readTimes([title, 'Time,Task', '09:00,A'])).toEqual(['Apr 16 09:00'])
    },
  )

  test.each(['31 April', 'Saturday to Sunday', 'SUN STRIKE'])('the heading "%s" is refused', async (text) => {
    await expect(readTimes(['Time,Task', `${text},`, '09:00,A'])).rejects.toThrow(`"${text}": This is not a date.`)
  })

  test('an empty numbered time slot dates nothing', async () => {
    expect(await readTimes(['#,Time,Task', '4,17,', '5,18:00,A'])).toEqual(['Apr 16 18:00'])
  })

  test('an untimed item that mentions a day stays an item', async () => {
    expect(await readTimes(['Time,Task', ',Return truck (Monday)', '09:00,A'])).toEqual(['', 'Apr 16 09:00'])
  })

  test('a lone title that could be a day heading is refused', async () => {
    await expect(readTimes(['Task,Time', 'Saturday show,', 'A,09:00'])).rejects.toThrow(
      'could be an item or a day heading',
    )
  })

  test('an undated early row after an evening row is on the next day', async () => {
    const times = await readTimes(['Time,Task', '9pm,A', '12:30am,B', '6pm,C'])

    expect(times).toEqual(['Apr 16 21:00', 'Apr 17 00:30', 'Apr 16 18:00'])
  })

  test('a dated early row after an evening row keeps its date', async () => {
    expect(await readTimes(['Day,Time,Task', 'Fri,21:00,A', 'Fri,05:00,B'])).toEqual(['Apr 16 21:00', 'Apr 16 05:00'])
  })
})

describe('daylight saving', () => {
  const SPRING = { firstDate: DateTime.utc(2027, 3, 14) }
  const AUTUMN = { firstDate: DateTime.utc(2027, 11, 7) }

  test('a skipped time is refused', async () => {
    await expect(readTimes(['Time,Task', '02:30,A'], SPRING)).rejects.toThrow('does not exist in America/Chicago')
  })

  test('a repeated time is refused with both of its instants', async () => {
    await expect(readTimes(['Time,Task', '01:30,A'], AUTUMN)).rejects.toThrow(
      '2027-11-07T01:30-05:00 or 2027-11-07T01:30-06:00',
    )
  })

  test('an offset selects one instant of a repeated time', async () => {
    const times = await readTimes(['Time,Duration,Task', '2027-11-07T01:30-05:00,1 hour,A'], AUTUMN)

    expect(times).toEqual(['Nov 7 01:30 to Nov 7 01:30'])
  })

  test('an end is a clock time, and a duration is elapsed time', async () => {
    const times = await readTimes(['Start,End,Duration,Task', '01:00,04:00,,A', '01:00,,3 hours,B'], SPRING)

    expect(times).toEqual(['Mar 14 01:00 to Mar 14 04:00', 'Mar 14 01:00 to Mar 14 05:00'])
  })
})
