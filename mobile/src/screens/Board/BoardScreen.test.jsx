// Tests the Board's header, groupings, layouts and states.
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { Dimensions, ScrollView } from 'react-native'
import { EVENT_ID, NOW_MS } from '../../../../tests/support/native/documents.js'
import { applyAndFlush, pressControl } from '../../../../tests/support/native/renderApp.js'
import { BOARD_ITEMS, getCard, getCardTitles, renderBoard } from '../../../../tests/support/native/renderBoard.js'

const ALL_TITLES = ['Fly truss', 'Hang wash', 'Set chairs', 'Strike', 'Tie in feeder']
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 }
// The height that tests/support/native/setup.js reports for every row.
const ROW_HEIGHT = 80

function setWindow(dimensions) {
  Dimensions.set({ window: { ...PHONE_WINDOW, ...dimensions } })
}

function getHeaderLabels() {
  const headers = screen.getAllByRole('button', { expanded: true })
  return new Set(headers.map((header) => header.props.accessibilityLabel))
}

function goOffline({ device, backend }) {
  backend.setReachable(false)
  device.network.setState({ isOnline: false })
}

beforeEach(() => setWindow())

describe('the header', () => {
  test("shows Live with the event's local time", async () => {
    await renderBoard()

    expect(screen.getByText('Live · 10:42 AM CST')).toBeOnTheScreen()
  })

  test('says that the cards are saved data when the connection is lost', async () => {
    const app = await renderBoard()

    await applyAndFlush(() => goOffline(app))

    expect(screen.getByText('Offline – showing saved data')).toBeOnTheScreen()
    expect(getCardTitles()).toEqual(ALL_TITLES)
  })
})

describe('groups', () => {
  test.each([
    ['Status', ['To do, 2 items', 'In progress, 1 item', 'Blocked, 1 item', 'Done, 1 item']],
    ['Location', ['Hall A, 1 of 3 done', 'Hall B, 0 of 1 done', 'No location, 0 of 1 done']],
    [
      'Schedule',
      ['9:00 AM, 1 item', '10:00 AM, 1 item', '11:00 AM, in 18 min', 'Tomorrow, 11:00 PM, 1 item', 'No time, 1 item'],
    ],
  ])('%s has the headers %j', async (grouping, expectedLabels) => {
    await renderBoard()

    await pressControl(grouping, 'radio')

    expect(getHeaderLabels()).toEqual(new Set(expectedLabels))
  })

  test('a header collapses its group', async () => {
    await renderBoard()

    await pressControl('Blocked, 1 item')

    expect(screen.getByRole('button', { name: 'Blocked, 1 item' })).toBeCollapsed()
    expect(getCardTitles()).not.toContain('Tie in feeder')
  })

  test('a status count expands its group', async () => {
    await renderBoard()
    await pressControl('Blocked, 1 item')

    await pressControl('1 Blocked')

    expect(getCardTitles()).toContain('Tie in feeder')
  })

  test('the grouping survives a restart', async () => {
    const { restartApp } = await renderBoard()
    await pressControl('Location', 'radio')

    await restartApp()

    expect(await screen.findByRole('radio', { name: 'Location' })).toBeChecked()
  })
})

describe('scrolling a list that is longer than the screen', () => {
  const { scrollTo } = ScrollView.prototype
  const doneItems = Array.from({ length: 30 }, (_, index) => [`items/done-${index}`, BOARD_ITEMS['items/wash']])

  beforeEach(async () => {
    await renderBoard({ documents: Object.fromEntries(doneItems) })
  })

  test('a status count scrolls to its header', async () => {
    await pressControl('1 Blocked')

    await waitFor(() => expect(scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ y: 5 * ROW_HEIGHT })))
  })

  test('a day chip scrolls to the first slot of its day and becomes selected', async () => {
    await pressControl('Schedule', 'radio')

    await pressControl('Wed 10', 'tab')

    await waitFor(() => expect(scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ y: 7 * ROW_HEIGHT })))
    expect(screen.getByRole('tab', { name: 'Wed 10' })).toBeSelected()
  })

  test('the selected day chip follows the scroll position', async () => {
    await pressControl('Schedule', 'radio')
    expect(screen.getByRole('tab', { name: 'Today, Mar 9' })).toBeSelected()

    fireEvent.scroll(screen.getByTestId('board-list'), { nativeEvent: { contentOffset: { x: 0, y: 15 * ROW_HEIGHT } } })

    expect(await screen.findByRole('tab', { name: 'No time', selected: true })).toBeOnTheScreen()
  })
})

test('the Now line, the next slot and lateness follow the clock', async () => {
  const { device } = await renderBoard()
  await pressControl('Schedule', 'radio')
  expect(screen.getByText('Now 10:42 AM')).toBeOnTheScreen()

  await applyAndFlush(() => {
    device.clock.setOffsetMs(NOW_MS + 30 * 60_000 - Date.now())
    device.appState.setActive(true)
  })

  expect(screen.getByText('Now 11:12 AM')).toBeOnTheScreen()
  expect(getHeaderLabels()).toContain('Tomorrow, 11:00 PM, in 35 h')
  expect(within(getCard('Set chairs')).getByText('12 min late')).toBeOnTheScreen()
})

describe('layout', () => {
  test.each([
    ['stay above the list on a tall phone', {}, false],
    ['scroll with the list on a short phone', { width: 360, height: 640 }, true],
    ['scroll with the list at 200% text size', { fontScale: 2 }, true],
  ])('the status counts %s', async (_description, dimensions, isInList) => {
    setWindow(dimensions)
    await renderBoard()

    const statusCount = screen.getByRole('button', { name: '2 To do' })

    expect(within(screen.getByTestId('board-list')).getAllByRole('button').includes(statusCount)).toBe(isInList)
  })

  test('from 900 pt each group is a column', async () => {
    setWindow({ width: 900, height: 768 })
    await renderBoard()

    const columns = screen.getAllByTestId('board-list')

    expect(columns.map((column) => within(column).getAllByTestId('board-card').length)).toEqual([2, 1, 1, 1])
  })
})

describe('roles', () => {
  test('a vendor sees only their own items', async () => {
    await renderBoard({ role: 'vendor' })

    expect(getCardTitles()).toEqual(['Set chairs'])
  })

  test.each([
    ['producer', ['Mine', 'Filters', 'Quick item']],
    ['crew_lead', ['Mine', 'Filters']],
    ['team', ['Mine', 'Filters']],
    ['vendor', []],
  ])('a %s is offered %j', async (role, expectedLabels) => {
    await renderBoard({ role })

    expect(['Mine', 'Filters', 'Quick item'].filter((label) => screen.queryByLabelText(label))).toEqual(expectedLabels)
  })
})

describe('load states', () => {
  test.each([
    ['producer', 1],
    ['crew_lead', 0],
  ])('an empty event shows a %s the empty message and %i "Add quick item" button', async (role, expectedCount) => {
    await renderBoard({ role, items: {} })

    expect(screen.getByText('No items yet.')).toBeOnTheScreen()
    expect(screen.getByText('Items are added on the web.')).toBeOnTheScreen()
    expect(screen.queryAllByRole('button', { name: 'Add quick item' })).toHaveLength(expectedCount)
  })

  test.each([
    ['Not saved on this phone', []],
    ['Only some items are saved on this phone', ['maya']],
  ])(
    'offline, a board that was never opened says "%s" when its item is assigned to %j',
    async (expectedText, assigneeIds) => {
      const truss = { ...BOARD_ITEMS['items/truss'], assigneeIds }
      const app = await renderBoard({ route: null, items: { 'items/truss': truss } })
      await applyAndFlush(() => goOffline(app))

      await app.navigateTo('Board', { eventId: EVENT_ID })

      expect(await screen.findByText(expectedText)).toBeOnTheScreen()
    },
  )

  test('a board whose first read is unanswered shows placeholders', async () => {
    const { services, navigateTo } = await renderBoard({ route: null })
    jest.spyOn(services.database, 'getPage').mockReturnValue(new Promise(() => {}))

    await navigateTo('Board', { eventId: EVENT_ID })

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
  })

  test('Retry loads a board whose first read failed', async () => {
    const { backend, navigateTo } = await renderBoard({ route: null })
    const restoreReads = backend.failReads('items')
    await navigateTo('Board', { eventId: EVENT_ID })
    expect(screen.getByText('Could not load this')).toBeOnTheScreen()

    restoreReads()
    await pressControl('Retry')

    await waitFor(() => expect(getCardTitles()).toEqual(ALL_TITLES))
  })

  test('removal from the event replaces the cards at once', async () => {
    const { backend, user } = await renderBoard()

    await applyAndFlush(() => backend.deleteDocument(`memberships/${EVENT_ID}_${user.id}`))

    expect(screen.getByText('You no longer have access')).toBeOnTheScreen()
    expect(getCardTitles()).toEqual([])
  })
})
