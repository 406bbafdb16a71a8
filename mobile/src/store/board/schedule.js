// Groups items into time slots and positions the Now line among them.
import { millisecondsInHour } from 'date-fns/constants'
import { getDayIndex, getHourStartMs } from '../../utils/eventTime.js'

/** `timedItems` are sorted by `startsAt`, so each slot needs one time zone conversion, not each item. */
function groupByHour(timedItems, timeZone) {
  const slots = []
  let slot = null
  for (const item of timedItems) {
    if (slot === null || item.startsAt >= slot.startsAt + millisecondsInHour) {
      const startsAt = getHourStartMs(item.startsAt, timeZone)
      slot = { type: 'slot', key: `slot:${startsAt}`, startsAt, dayIndex: getDayIndex(startsAt, timeZone), items: [] }
      slots.push(slot)
    }
    slot.items.push(item)
  }
  return slots
}

function markCurrentTime(slots, nowMs) {
  const currentSlot = slots.findLast((slot) => slot.startsAt <= nowMs)
  const nextSlot = slots.find((slot) => slot.startsAt > nowMs)
  return slots.map((slot) => {
    if (slot === nextSlot) return { ...slot, isNext: true, hasNowLineAbove: currentSlot === undefined }
    if (slot !== currentSlot) return slot
    return { ...slot, nowLineIndex: slot.items.filter((item) => item.startsAt <= nowMs).length }
  })
}

/**
 * Returns one group per clock hour in which an item starts, then the items without a start. `items` are in card order.
 * The Now line is in the latest slot that has started, before `items[nowLineIndex]`, or else above the first slot.
 */
export function groupBySchedule(items, { timeZone, nowMs }) {
  const timedItems = items.filter((item) => item.startsAt != null)
  const untimedItems = items.slice(timedItems.length)
  const slots = markCurrentTime(groupByHour(timedItems, timeZone), nowMs)
  if (untimedItems.length === 0) return slots
  return [...slots, { type: 'untimed', key: 'slot:none', dayIndex: null, items: untimedItems }]
}

export function hasNowLine(group) {
  return group.hasNowLineAbove === true || group.nowLineIndex !== undefined
}

/** Returns the first of `scheduleGroups` for each `dayIndex`. */
export function getFirstGroupPerDay(scheduleGroups) {
  return scheduleGroups.filter((group, index) => group.dayIndex !== scheduleGroups[index - 1]?.dayIndex)
}
