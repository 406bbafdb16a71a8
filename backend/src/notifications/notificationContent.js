// The wording of each notification: `title`, `text` and `context` are the three lines of a row in the app.

export function describeEventAssignment({ event, role }) {
  return {
    type: 'assigned_event',
    title: 'You were added to an event',
    text: `${event.name}, as ${role === 'team' ? 'team member' : role.replace('_', ' ')}`,
    context: null,
  }
}

export function describeItemAssignment({ event, item, actorName }) {
  return {
    type: 'assigned_item',
    title: actorName ? `${actorName} assigned you an item` : 'You were assigned an item',
    text: item.title,
    context: event.name,
  }
}

export function describeFlaggedItem({ event, item }) {
  return {
    type: 'attention',
    attentionReason: 'flagged',
    title: 'Needs your attention',
    text: item.title,
    context: event.name,
  }
}

export function describeBlockedItem({ event, item, actorName }) {
  const reason = item.blockedReason || 'No reason given'
  return {
    type: 'attention',
    attentionReason: 'blocked',
    title: `${item.title} is blocked`,
    text: actorName ? `${actorName}: ${reason}` : reason,
    context: event.name,
  }
}

export function describeMention({ item, comment }) {
  return {
    type: 'mention',
    title: `${comment.authorName ?? 'A teammate'} mentioned you`,
    text: comment.body,
    context: item.title,
  }
}
