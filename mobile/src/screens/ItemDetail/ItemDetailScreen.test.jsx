// Tests the header, the tab bar, the read-only tabs and the loss of an item.
import { screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { buildMembershipDocument, EVENT_ID, USERS_BY_ROLE } from '../../../../tests/support/native/documents.js'
import { applyAndFlush, pressControl } from '../../../../tests/support/native/renderApp.js'
import { parseEventTime } from '../../../../tests/support/native/renderBoard.js'
import { ITEM_ID, ITEM_PATH, renderItemDetail } from '../../../../tests/support/native/renderItemDetail.js'

const DESCRIPTION = 'Trim is 24 ft.'

describe('header', () => {
  test('shows the number, title, status, location, time window and assignees', async () => {
    const times = { startsAt: parseEventTime('09T10:00'), endsAt: parseEventTime('09T11:30') }
    await renderItemDetail({ item: { ...times, locationId: 'hall-a', assigneeIds: ['diego', 'theo'] } })

    expect(screen.getByRole('header', { name: 'Fly downstage truss to trim' })).toBeOnTheScreen()
    expect(screen.getByText('#14 · Northlight Summit')).toBeOnTheScreen()
    expect(screen.getByText('In progress')).toBeOnTheScreen()
    expect(screen.getByText('Hall A')).toBeOnTheScreen()
    expect(screen.getByText('Today, 10:00 – 11:30 AM CST')).toBeOnTheScreen()
    expect(screen.getByText('Diego Ruiz, Theo Brandt')).toBeOnTheScreen()
  })

  test('says how late a blocked item is and what it waits for', async () => {
    await renderItemDetail({
      item: { status: 'blocked', blockedReason: 'No lift', endsAt: parseEventTime('09T10:00') },
    })

    expect(screen.getByText('42 min late')).toBeOnTheScreen()
    expect(screen.getByText('No lift')).toBeOnTheScreen()
  })

  test('shows who completed a done item, when, and their note', async () => {
    const completion = { completedBy: 'theo', completedAt: parseEventTime('09T09:31'), completionNote: 'All hung.' }
    await renderItemDetail({ item: { status: 'done', ...completion } })

    expect(screen.getByText('Completed by Theo')).toBeOnTheScreen()
    expect(screen.getByText('Today, 9:31 AM')).toBeOnTheScreen()
    expect(screen.getByText('All hung.')).toBeOnTheScreen()
  })

  test('shortens a long description and shows it in full on request', async () => {
    const description = 'x'.repeat(5000)
    await renderItemDetail({ item: { description } })

    await pressControl(/Read more/)

    expect(screen.getAllByText(description).map((text) => text.props.numberOfLines)).toEqual([2, undefined])
  })

  test('is compact on a short screen and expands on a tap', async () => {
    await renderItemDetail({ item: { description: DESCRIPTION }, windowHeight: 640 })
    expect(screen.queryByText(DESCRIPTION)).toBeNull()

    await pressControl('Show item details')

    expect(screen.getByText(DESCRIPTION)).toBeOnTheScreen()
  })

  test('leaves the room of its summary and of the bottom buttons to the keyboard', async () => {
    await renderItemDetail({ item: { description: DESCRIPTION, locationId: 'hall-a' }, tab: 'comments' })

    const keyboardEvent = { endCoordinates: { screenY: 500, height: 344 } }
    await applyAndFlush(() =>
      ['keyboardWillShow', 'keyboardDidShow'].forEach((name) => DeviceEventEmitter.emit(name, keyboardEvent)),
    )

    expect(screen.getByText('#14 · In progress · Hall A')).toBeOnTheScreen()
    expect(screen.queryByText(DESCRIPTION)).toBeNull()
    expect(screen.queryByRole('button', { name: 'Mark complete' })).toBeNull()
    await applyAndFlush(() => DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent))
  })

  test('says that saved data is shown while offline', async () => {
    const { goOffline } = await renderItemDetail()

    await goOffline()

    expect(screen.getByText('Offline – showing saved data')).toBeOnTheScreen()
  })
})

describe('tabs', () => {
  test.each([
    ['Services', 'No services'],
    ['Checklist', 'No checklist yet'],
    ['Files', 'No files yet'],
    ['Comments', 'No comments yet'],
    ['Activity', 'No activity yet'],
  ])('%s says when it is empty', async (tabName, expectedTitle) => {
    await renderItemDetail()

    await pressControl(tabName, 'tab')

    expect(screen.getByRole('header', { name: expectedTitle })).toBeOnTheScreen()
  })

  test('a mention push switches the open item to Comments', async () => {
    const { device } = await renderItemDetail({ tab: 'files' })

    await applyAndFlush(() =>
      device.push.emitOpen({
        notificationId: 'n1',
        userId: 'maya',
        type: 'mention',
        eventId: EVENT_ID,
        itemId: ITEM_ID,
      }),
    )

    expect(screen.getByRole('tab', { name: 'Comments' })).toBeSelected()
  })

  test('a tab that failed to load recovers on Retry', async () => {
    let restoreReads
    await renderItemDetail({
      beforeLaunch: ({ backend }) => (restoreReads = backend.failReads(`${ITEM_PATH}/checklist`)),
    })
    expect(await screen.findByText('Could not load this')).toBeOnTheScreen()

    restoreReads()
    await pressControl('Retry')

    expect(await screen.findByText('No checklist yet')).toBeOnTheScreen()
  })

  test('a tab that was never loaded is not shown as empty while offline', async () => {
    const { goOffline } = await renderItemDetail({
      beforeLaunch: ({ backend }) => backend.failReads(`${ITEM_PATH}/checklist`),
    })

    await goOffline()

    expect(screen.getByText('Not saved on this phone')).toBeOnTheScreen()
  })

  test('Services shows the provider, quantity and notes', async () => {
    const motors = { name: 'Chain motors', provider: 'Apex Rigging', quantity: 6, notes: 'In case 12.' }
    await renderItemDetail({ tab: 'vendorServices', records: { 'services/motors': motors } })

    expect(await screen.findByText('Apex Rigging')).toBeOnTheScreen()
    expect(screen.getByText('× 6')).toBeOnTheScreen()
    expect(screen.getByText('In case 12.')).toBeOnTheScreen()
  })

  test('Activity groups its sentences by day in the event’s time zone', async () => {
    const records = {
      'activity/first': { type: 'created', actorName: 'Maya Okafor', createdAt: parseEventTime('08T23:30') },
      'activity/second': {
        type: 'checklist',
        data: { change: 'ticked', text: 'Level' },
        actorName: 'Theo Brandt',
        createdAt: parseEventTime('09T00:30'),
      },
    }
    await renderItemDetail({ tab: 'activity', records })

    expect(await screen.findByRole('header', { name: 'Yesterday' })).toBeOnTheScreen()
    expect(screen.getByRole('header', { name: 'Today' })).toBeOnTheScreen()
    expect(screen.getByText('Theo ticked an entry')).toBeOnTheScreen()
    expect(screen.getByText('12:30 AM · Level')).toBeOnTheScreen()
  })
})

describe('with a sheet open', () => {
  test.each([
    [
      'a removed member',
      'team',
      ({ backend }) => backend.deleteDocument(`memberships/${EVENT_ID}_theo`),
      'You no longer have access',
    ],
    [
      'an unassigned vendor',
      'vendor',
      ({ backend }) => backend.setDocument(ITEM_PATH, { ...backend.getDocument(ITEM_PATH), assigneeIds: [] }),
      'You no longer have access',
    ],
    ['a viewer of a deleted item', 'team', ({ backend }) => backend.deleteDocument(ITEM_PATH), 'This item was deleted'],
  ])('%s loses the item and the sheet at once', async (_description, role, changeServer, expectedTitle) => {
    const app = await renderItemDetail({ role })
    await pressControl('Change status')

    await applyAndFlush(() => changeServer(app))

    expect(screen.getByRole('header', { name: expectedTitle })).toBeOnTheScreen()
    expect(screen.queryByText('Change status')).toBeNull()
    expect(screen.queryByText('Fly downstage truss to trim')).toBeNull()
  })

  test('a producer who becomes a crew lead loses Reassign and its sheet', async () => {
    const { backend } = await renderItemDetail()
    await pressControl('Reassign')

    const membership = buildMembershipDocument(USERS_BY_ROLE.producer, 'crew_lead')
    await applyAndFlush(() => backend.setDocument(`memberships/${EVENT_ID}_maya`, membership))

    expect(await screen.findByRole('button', { name: 'Change status' })).toBeOnTheScreen()
    expect(screen.queryByText('Reassign')).toBeNull()
    expect(screen.queryByRole('header', { name: 'Assignees' })).toBeNull()
  })
})
