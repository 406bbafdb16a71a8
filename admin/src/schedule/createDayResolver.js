// Converts the days that a sheet names to calendar dates. A calendar date is a Luxon DateTime at midnight UTC.
import { isEqual, minBy, range } from 'es-toolkit'
import { DateTime } from 'luxon'
import { CellError } from '../sheets/cellErrors.js'
import { DATE_ORDERS } from './parseDay.js'

const DAY_MS = 86_400_000

/** Less than half the distance between the two readings of any date, which is at least 27 days. */
const EVENT_MARGIN_DAYS = 13
const MAX_LOAD_IN_DAYS = 3

export function formatDate(date) {
  return date.toFormat('cccc d MMMM yyyy', { locale: 'en-US' })
}

/** Returns whether `date` is within EVENT_MARGIN_DAYS of the event's days. */
export function isNearEvent(date, { firstDate, lastDate = firstDate }) {
  return firstDate - date <= EVENT_MARGIN_DAYS * DAY_MS && date - lastDate <= EVENT_MARGIN_DAYS * DAY_MS
}

/** Returns the date, in the year nearest to `firstDate` if it has none; undefined if that cannot be done. */
function completeDate({ year, month, day }, firstDate) {
  if (year) return DateTime.utc(year, month, day)
  if (!firstDate) return undefined

  const dates = [-1, 0, 1].map((offset) => DateTime.utc(firstDate.year + offset, month, day))
  return minBy(
    dates.filter((date) => date.isValid),
    (date) => Math.abs(date - firstDate),
  )
}

/** Returns false when every reading of the date in `day` is far from the event, as a sheet's print date may be. */
export function mayBeEventDay({ datesByOrder }, calendar) {
  if (!datesByOrder || !calendar.firstDate) return true
  return Object.values(datesByOrder).some(
    (date) => date && isNearEvent(completeDate(date, calendar.firstDate), calendar),
  )
}

/** Returns the only order in which the sheet's dates are valid, or else fall on the event; null when both remain. */
function findDateOrder(days, calendar) {
  const numericDays = days.filter(({ datesByOrder }) => datesByOrder && !isEqual(datesByOrder.dmy, datesByOrder.mdy))
  const getDate = (day, order) => completeDate(day.datesByOrder[order], calendar.firstDate)
  const isValid = (day, order) =>
    day.datesByOrder[order] && (!day.weekday || getDate(day, order)?.weekday === day.weekday)

  for (const day of numericDays) {
    const validOrders = DATE_ORDERS.filter((order) => isValid(day, order))
    if (validOrders.length === 1) return validOrders[0]
  }
  const isOnEvent = (day, order) =>
    calendar.firstDate && day.datesByOrder[order] && isNearEvent(getDate(day, order), calendar)
  const eventOrders = DATE_ORDERS.filter((order) => numericDays.every((day) => isOnEvent(day, order)))
  return eventOrders.length === 1 ? eventOrders[0] : null
}

/** Returns the weekdays that the sheet lists before the event's first weekday, such as load-in days. */
function findLeadingWeekdays(days, firstDate) {
  const weekdays = [...new Set(days.map((day) => day.weekday))]
  return weekdays.slice(0, Math.max(0, weekdays.indexOf(firstDate?.weekday)))
}

/**
 * Returns a function that converts one of `days`, which are all that the sheet names, to a calendar date. `calendar`
 * has the optional `firstDate`, `lastDate` and `dateOrder`.
 */
export function createDayResolver(days, calendar) {
  const { firstDate, lastDate = firstDate } = calendar
  const dateOrder = calendar.dateOrder ?? findDateOrder(days, calendar)
  const leadingWeekdays = findLeadingWeekdays(days, firstDate)

  function assertFirstDate(field) {
    if (!firstDate) throw new CellError(field, "This needs the event's first day. Pass --date YYYY-MM-DD.")
  }

  function resolveDate({ field, datesByOrder: { dmy, mdy }, datesByOrder }) {
    if (!dateOrder && dmy && mdy && !isEqual(dmy, mdy)) {
      throw new CellError(field, 'This could be day/month or month/day. Pass --date-order dmy or --date-order mdy.')
    }
    const parts = dateOrder ? datesByOrder[dateOrder] : (dmy ?? mdy)
    if (!parts)
      throw new CellError(field, `This is not a date in ${dateOrder} order, which applies to the whole sheet.`)
    if (!parts.year) assertFirstDate(field)

    const date = completeDate(parts, firstDate)
    if (!date) throw new CellError(field, `This date does not exist in ${firstDate.year}.`)
    return date
  }

  function resolveWeekday({ field, weekday }) {
    const dayOffset = (weekday - firstDate.weekday + 7) % 7
    const date = firstDate.plus({ days: dayOffset })
    if (date.plus({ weeks: 1 }) <= lastDate) {
      throw new CellError(field, 'This weekday occurs more than once during the event. Write the date.')
    }
    const isLoadIn = leadingWeekdays.includes(weekday) && dayOffset >= 7 - MAX_LOAD_IN_DAYS && date > lastDate
    return isLoadIn ? date.minus({ weeks: 1 }) : date
  }

  function resolveDayOfMonth({ field, dayOfMonth }) {
    const nearbyDates = range(-EVENT_MARGIN_DAYS, EVENT_MARGIN_DAYS + 1).map((days) => firstDate.plus({ days }))
    const date = nearbyDates.find(({ day }) => day === dayOfMonth)
    if (!date) throw new CellError(field, "This day is not near the event's first day. Write the month too.")
    return date
  }

  function resolveRelativeDay(day) {
    assertFirstDate(day.field)
    if (day.dayOfMonth !== null) return resolveDayOfMonth(day)
    return day.dayNumber === null ? resolveWeekday(day) : firstDate.plus({ days: day.dayNumber - 1 })
  }

  return function resolveDay(day) {
    const date = day.datesByOrder ? resolveDate(day) : resolveRelativeDay(day)
    if (day.weekday && date.weekday !== day.weekday) {
      throw new CellError(day.field, `The weekday does not match: that day is ${formatDate(date)}.`)
    }
    return date
  }
}
