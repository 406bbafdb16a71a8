// The sample notifications. `time` and `dayOffset` are arguments of the seed clock.
const SUMMIT = 'Northlight Summit'

function describeMention(userId, time, itemNumber, authorName, text, context) {
  return { userId, time, itemNumber, type: 'mention', title: `${authorName} mentioned you`, text, context }
}

function describeFlag(userId, time, itemNumber, text) {
  const title = 'Needs your attention'
  return { userId, time, itemNumber, type: 'attention', attentionReason: 'flagged', title, text, context: SUMMIT }
}

function describeBlock(userId, time, itemNumber, itemTitle, text) {
  const title = `${itemTitle} is blocked`
  return { userId, time, itemNumber, type: 'attention', attentionReason: 'blocked', title, text, context: SUMMIT }
}

function describeMembership(userId, dayOffset, eventId, text) {
  return {
    userId,
    dayOffset,
    time: '14:10',
    eventId,
    type: 'assigned_event',
    title: 'You were added to an event',
    text,
  }
}

const UNREAD_NOTIFICATIONS = [
  describeMention(
    'maya',
    '10:31',
    '14',
    'Diego Ruiz',
    'Point 3 is off the plot by a foot. OK to bridle it?',
    'Fly downstage truss to trim',
  ),
  describeFlag('maya', '10:12', '17', 'Build and map LED wall'),
  describeBlock('maya', '09:20', '9', 'Tie in 200 A feeder', 'Priya Shah: Waiting for the house electrician'),
  describeMention(
    'diego',
    '10:29',
    '17',
    'Jordan Lee',
    'We need the lift as soon as your truss is out.',
    'Build and map LED wall',
  ),
  describeMention(
    'dana',
    '09:55',
    '22',
    'Maya Okafor',
    'The camera riser moved back one row. The floor plan is in Files.',
    'Set 640 chairs, theatre style',
  ),
  describeMembership('sam', -1, 'northlight', `${SUMMIT}, as team member`),
]

const READ_NOTIFICATIONS = [
  describeMembership('maya', -7, 'harbor', 'Harbor Lights Gala, as crew lead'),
  describeMembership('maya', -21, 'northlight', `${SUMMIT}, as producer`),
  describeMembership('diego', -21, 'northlight', `${SUMMIT}, as crew lead`),
  describeMembership('dana', -21, 'northlight', `${SUMMIT}, as vendor`),
  describeMembership('theo', -21, 'northlight', `${SUMMIT}, as team member`),
]

export const NOTIFICATIONS = [
  ...UNREAD_NOTIFICATIONS.map((notification) => ({ ...notification, read: false })),
  ...READ_NOTIFICATIONS.map((notification) => ({ ...notification, read: true })),
]
