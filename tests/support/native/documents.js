// Builders of the Firestore documents that screen tests start from. Times are epoch milliseconds.
/** Tuesday 9 March 2027, 10:42 AM in the event's zone. */
export const NOW_MS = Date.parse('2027-03-09T10:42:00-06:00')
export const EVENT_ID = 'summit'

export const USERS_BY_ROLE = {
  producer: { id: 'maya', displayName: 'Maya Okafor', email: 'maya@example.test' },
  crew_lead: { id: 'diego', displayName: 'Diego Ruiz', email: 'diego@example.test' },
  vendor: { id: 'dana', displayName: 'Dana Kim', email: 'dana@example.test' },
  team: { id: 'theo', displayName: 'Theo Brandt', email: 'theo@example.test' },
}

export function buildEventDocument(fields) {
  return {
    name: 'Northlight Summit',
    venue: 'Lakeside Convention Center',
    timeZone: 'America/Chicago',
    startsAt: Date.parse('2027-03-09T06:00:00-06:00'),
    endsAt: Date.parse('2027-03-11T23:00:00-06:00'),
    requirePhotoOnComplete: true,
    status: 'live',
    ...fields,
  }
}

export function buildUserDocument({ displayName, email }, fields) {
  return {
    displayName,
    email,
    avatarUrl: null,
    mustChangePassword: false,
    notificationPreferences: { assignments: true, mentions: true, attention: true },
    createdAt: NOW_MS,
    ...fields,
  }
}

export function buildMembershipDocument(user, role, eventId = EVENT_ID) {
  return { eventId, userId: user.id, role, displayName: user.displayName, avatarUrl: null, addedAt: NOW_MS }
}

export function buildItemDocument(fields) {
  return {
    eventId: EVENT_ID,
    itemNumber: '14',
    title: 'Fly downstage truss to trim',
    description: null,
    status: 'todo',
    blockedReason: null,
    locationId: null,
    startsAt: null,
    endsAt: null,
    assigneeIds: [],
    tags: [],
    needsAttention: false,
    createdBy: 'organizer',
    source: 'web',
    version: 1,
    updatedAt: NOW_MS,
    updatedBy: 'organizer',
    checklistDoneCount: 0,
    checklistTotalCount: 0,
    hasBeenCompleted: false,
    completedAt: null,
    completedBy: null,
    completionNote: null,
    completionPhotoFileId: null,
    completionThumbnailKey: null,
    ...fields,
  }
}

/** Returns documents by path for one live event with two locations, one member of each role and no items. */
export function buildBaseDocuments() {
  const memberDocuments = Object.entries(USERS_BY_ROLE).flatMap(([role, user]) => [
    [`users/${user.id}`, buildUserDocument(user)],
    [`memberships/${EVENT_ID}_${user.id}`, buildMembershipDocument(user, role)],
  ])
  return {
    [`events/${EVENT_ID}`]: buildEventDocument(),
    'locations/hall-a': { eventId: EVENT_ID, name: 'Hall A', sortOrder: 0 },
    'locations/hall-b': { eventId: EVENT_ID, name: 'Hall B', sortOrder: 1 },
    ...Object.fromEntries(memberDocuments),
  }
}
