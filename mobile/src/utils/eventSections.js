// Orders the user's events and describes their dates.
import { getEventPhase } from '@rigday/domain'
import { formatDayRange, getDayIndex, getDayParts, getEventDays } from './eventTime.js'

/** Returns `{ ongoing, upcoming, past }`. Past events are latest first; the others are earliest first. */
export function groupEventsByPhase(events, nowMs) {
  const sortedEvents = [...events].sort((first, second) => first.startsAt - second.startsAt)
  const filterByPhase = (phase) => sortedEvents.filter((event) => getEventPhase(event, nowMs) === phase)

  return {
    ongoing: filterByPhase('ongoing'),
    upcoming: filterByPhase('upcoming'),
    past: filterByPhase('past').reverse(),
  }
}

/** Returns, for example, 'Mar 9 – 11 · Lakeside Hall'. The year is added when it is not the current one. */
export function formatDatesAndVenue(event, nowMs) {
  const { firstDayIndex, lastDayIndex } = getEventDays(event)
  const { year } = getDayParts(lastDayIndex)
  const isCurrentYear = year === getDayParts(getDayIndex(nowMs, event.timeZone)).year
  const dayRange = formatDayRange(firstDayIndex, lastDayIndex)

  return [isCurrentYear ? dayRange : `${dayRange}, ${year}`, event.venue].filter(Boolean).join(' · ')
}

/** Returns, for example, 'Day 1 of 3' for an ongoing event. An event with status 'live' can be outside its dates. */
export function formatCurrentDay(event, nowMs) {
  const { firstDayIndex, lastDayIndex } = getEventDays(event)
  const dayNumber = getDayIndex(nowMs, event.timeZone) - firstDayIndex + 1
  const dayCount = lastDayIndex - firstDayIndex + 1

  if (dayNumber < 1) return 'Setting up'
  if (dayNumber > dayCount) return 'Wrapping up'
  return dayCount === 1 ? 'Today' : `Day ${dayNumber} of ${dayCount}`
}
