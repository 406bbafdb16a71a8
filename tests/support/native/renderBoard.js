// Opens the Board of a small event, at 10:42 AM on its first day.
import { screen } from '@testing-library/react-native'
import { buildItemDocument, EVENT_ID } from './documents.js'
import { renderApp } from './renderApp.js'

/** `dayAndTime` is, for example, '09T10:00': a day of March 2027 and a time in the event's zone. */
export function parseEventTime(dayAndTime) {
  return Date.parse(`2027-03-${dayAndTime}-06:00`)
}

export const BOARD_ITEMS = {
  'items/truss': buildItemDocument({
    title: 'Fly truss',
    itemNumber: '14',
    status: 'in_progress',
    locationId: 'hall-a',
    startsAt: parseEventTime('09T10:00'),
    endsAt: parseEventTime('09T11:30'),
    assigneeIds: ['diego', 'theo'],
    tags: ['rigging', 'stage'],
    checklistDoneCount: 2,
    checklistTotalCount: 5,
  }),
  'items/feeder': buildItemDocument({
    title: 'Tie in feeder',
    itemNumber: '9',
    status: 'blocked',
    blockedReason: 'Waiting for the electrician',
    locationId: 'hall-b',
    startsAt: parseEventTime('09T09:00'),
    endsAt: parseEventTime('09T10:00'),
    needsAttention: true,
    tags: ['stage'],
  }),
  'items/chairs': buildItemDocument({
    title: 'Set chairs',
    itemNumber: '22',
    locationId: 'hall-a',
    startsAt: parseEventTime('09T11:00'),
    assigneeIds: ['dana'],
  }),
  'items/strike': buildItemDocument({
    title: 'Strike',
    itemNumber: '40',
    startsAt: parseEventTime('10T23:00'),
    endsAt: parseEventTime('11T02:00'),
    assigneeIds: ['maya'],
  }),
  'items/wash': buildItemDocument({
    title: 'Hang wash',
    itemNumber: '6',
    status: 'done',
    locationId: 'hall-a',
    completedAt: parseEventTime('09T09:31'),
  }),
}

/** Takes the options of `renderApp`. `items` replaces BOARD_ITEMS. */
export function renderBoard({ items = BOARD_ITEMS, documents, ...options } = {}) {
  return renderApp({
    route: { name: 'Board', params: { eventId: EVENT_ID } },
    documents: { ...items, ...documents },
    ...options,
  })
}

/** Returns the titles of the rendered cards in alphabetical order, since a recycling list has no order of its own. */
export function getCardTitles() {
  return screen
    .queryAllByTestId('board-card')
    .map((card) => card.props.accessibilityLabel.split(',')[0])
    .sort()
}

export function getCard(title) {
  return screen.getAllByTestId('board-card').find((card) => card.props.accessibilityLabel.startsWith(`${title},`))
}
