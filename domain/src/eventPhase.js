// Classifies an event relative to the current time.

/** Returns 'ongoing', 'upcoming' or 'past'. `event.startsAt`, `event.endsAt` and `nowMs` are epoch milliseconds. */
export function getEventPhase(event, nowMs) {
  if (event.status === 'live') return 'ongoing'
  if (event.status === 'closed' || nowMs > event.endsAt) return 'past'
  return nowMs >= event.startsAt ? 'ongoing' : 'upcoming'
}
