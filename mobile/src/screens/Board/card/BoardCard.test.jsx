// Tests what a card shows, and how it responds to changes.
import { screen, within } from '@testing-library/react-native'
import { EVENT_ID, NOW_MS } from '../../../../../tests/support/native/documents.js'
import { createPhotoPick, withPreviousLaunch } from '../../../../../tests/support/native/previousLaunch.js'
import { applyAndFlush, pressControl } from '../../../../../tests/support/native/renderApp.js'
import { BOARD_ITEMS, getCard, getCardTitles, renderBoard } from '../../../../../tests/support/native/renderBoard.js'
import * as describeCard from './describeCard.js'

function changeTruss(backend, fields) {
  const document = {
    ...BOARD_ITEMS['items/truss'],
    version: 2,
    updatedAt: NOW_MS + 60_000,
    updatedBy: 'diego',
    ...fields,
  }
  return applyAndFlush(() => backend.setDocument('items/truss', document))
}

afterEach(() => jest.restoreAllMocks())

test.each([
  ['Fly truss', ['#14', 'Hall A', '10:00 AM', '2/5', 'rigging', 'stage', 'DR', 'TB']],
  ['Tie in feeder', ['Waiting for the electrician', '42 min late', 'Needs attention']],
  ['Strike', ['Mar 10, 11:00 PM']],
])('the card "%s" shows %j', async (title, expectedTexts) => {
  await renderBoard()

  const card = within(getCard(title))

  expect(expectedTexts.filter((text) => card.queryByText(text, { includeHiddenElements: true }))).toEqual(expectedTexts)
})

test('a card is one button that reads as a sentence and opens its item', async () => {
  await renderBoard()

  await pressControl(
    'Fly truss, item 14, In progress, Hall A, 10:00 AM, 2 of 5 ticked, assigned to Diego Ruiz and Theo Brandt, tagged rigging and stage',
  )

  expect(await screen.findByRole('header', { name: 'Fly truss' })).toBeOnTheScreen()
})

test('a card names its status when its group does not', async () => {
  await renderBoard()
  expect(within(getCard('Fly truss')).queryByText('In progress')).toBeNull()

  await pressControl('Location', 'radio')

  expect(within(getCard('Fly truss')).getByText('In progress')).toBeOnTheScreen()
})

test("a teammate's completion shows the done badge and the photo", async () => {
  const { backend } = await renderBoard()

  await changeTruss(backend, {
    status: 'done',
    completionThumbnailKey: 'events/summit/items/truss/diego/photo/thumbnail',
  })

  const card = within(getCard('Fly truss'))
  expect(card.getByText('Done')).toBeOnTheScreen()
  expect(await card.findByLabelText('Completion photo')).toBeOnTheScreen()
})

test('a completion shows as pending, with the progress of its photo', async () => {
  const queueCompletion = withPreviousLaunch(async ({ attachments, queue }, device) => {
    const payload = { note: null, file: await attachments.stagePhoto(createPhotoPick(device)) }
    await queue.enqueueAction({ kind: 'completeItem', eventId: EVENT_ID, itemId: 'truss', payload, baseVersion: 1 })
  })

  await renderBoard({
    async beforeLaunch({ device, backend }) {
      await queueCompletion({ device, backend })
      backend.services.mediaStore.upload = (file, { onProgress }) => new Promise(() => onProgress(0.4))
    },
  })

  expect(await screen.findByText('Uploading 40%')).toBeOnTheScreen()
  expect(getCard('Fly truss')).toHaveAccessibleName(/In progress, Completion pending/)
})

test('a renamed location appears on its cards', async () => {
  const { backend } = await renderBoard()

  await applyAndFlush(() =>
    backend.setDocument('locations/hall-a', { ...backend.getDocument('locations/hall-a'), name: 'Ballroom' }),
  )

  expect(within(getCard('Fly truss')).getByText('Ballroom')).toBeOnTheScreen()
})

test('a deleted item leaves the board', async () => {
  const { backend } = await renderBoard()

  await applyAndFlush(() => backend.deleteDocument('items/truss'))

  expect(getCardTitles()).not.toContain('Fly truss')
})

test.each([
  ['a tick', { checklistDoneCount: 3 }],
  ['a move to another group', { status: 'todo' }],
])('%s by a teammate renders only the changed card, once', async (_description, fields) => {
  const { backend } = await renderBoard()
  // BoardCard calls it once in each render.
  const getCardSentence = jest.spyOn(describeCard, 'getCardSentence')

  await changeTruss(backend, fields)

  expect(getCardSentence.mock.calls.map(([item]) => item.title)).toEqual(['Fly truss'])
})

test.each([
  ['a teammate', 'diego', 1],
  ['the user', 'maya', 0],
])(
  'after a change by %s (%s), the highlight of that card alone has opacity %i',
  async (_description, updatedBy, opacity) => {
    const { backend } = await renderBoard()

    await changeTruss(backend, { status: 'blocked', updatedBy })

    expect(within(getCard('Fly truss')).getByTestId('change-highlight')).toHaveStyle({ opacity })
    expect(within(getCard('Set chairs')).getByTestId('change-highlight')).toHaveStyle({ opacity: 0 })
  },
)
