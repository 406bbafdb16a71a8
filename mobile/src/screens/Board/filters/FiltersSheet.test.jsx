// Tests search, Mine, the Filters sheet and the chips of active filters.
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { buildItemDocument, buildMembershipDocument, EVENT_ID } from '../../../../../tests/support/native/documents.js'
import { applyAndFlush, pressControl } from '../../../../../tests/support/native/renderApp.js'
import { getCardTitles, parseEventTime, renderBoard } from '../../../../../tests/support/native/renderBoard.js'

const ITEM_COUNT = 5

async function applyFilters(...labels) {
  await pressControl(/^Filters/)
  for (const label of labels) await pressControl(label, 'checkbox')
  await pressControl(/^Apply/)
}

describe('search', () => {
  test('narrows the cards after the debounce', async () => {
    await renderBoard()

    fireEvent.changeText(screen.getByLabelText('Search items'), 'STAGE')

    expect(getCardTitles()).toHaveLength(ITEM_COUNT)
    await waitFor(() => expect(getCardTitles()).toEqual(['Fly truss', 'Tie in feeder']))
  })

  test('shows a match whose group was collapsed', async () => {
    await renderBoard()
    await pressControl('Blocked, 1 item')

    fireEvent.changeText(screen.getByLabelText('Search items'), '#9')

    await waitFor(() => expect(getCardTitles()).toEqual(['Tie in feeder']))
  })

  test('Clear under "No matches" removes the search and the filters', async () => {
    await renderBoard()
    await applyFilters('Hall B')
    fireEvent.changeText(screen.getByLabelText('Search items'), 'confetti')
    expect(await screen.findByText('No matches')).toBeOnTheScreen()
    expect(screen.getByText('Nothing fits “confetti” with these filters.')).toBeOnTheScreen()

    await pressControl('Clear')

    expect(screen.getByLabelText('Search items')).toHaveDisplayValue('')
    expect(getCardTitles()).toHaveLength(ITEM_COUNT)
  })
})

test('Mine turns on the "Me" filter', async () => {
  await renderBoard({ role: 'crew_lead' })

  await pressControl('Mine', 'checkbox')

  expect(getCardTitles()).toEqual(['Fly truss'])
  expect(screen.getByRole('checkbox', { name: 'Mine' })).toBeChecked()
  expect(screen.getByRole('button', { name: 'Remove filter: Me' })).toBeOnTheScreen()
})

describe('the Filters sheet', () => {
  test.each([
    [
      ['Blocked', 'Done'],
      ['Hang wash', 'Tie in feeder'],
    ],
    [['Late'], ['Tie in feeder']],
    [['No location', 'Me'], ['Strike']],
    [['Unassigned', 'stage'], ['Tie in feeder']],
  ])('applying %j leaves %j', async (labels, expectedTitles) => {
    await renderBoard()

    await applyFilters(...labels)

    expect(getCardTitles()).toEqual(expectedTitles)
    expect(screen.getByRole('button', { name: `Filters, ${labels.length} active` })).toBeOnTheScreen()
  })

  test('counts the result without changing the board before Apply', async () => {
    await renderBoard()
    await pressControl('Filters')

    await pressControl('Hall A', 'checkbox')

    expect(screen.getByRole('button', { name: 'Apply · 3 items' })).toBeOnTheScreen()
    expect(getCardTitles()).toHaveLength(ITEM_COUNT)
  })

  test('Reset clears every choice', async () => {
    await renderBoard()
    await applyFilters('Hall B', 'Blocked')
    await pressControl(/^Filters/)

    await pressControl('Reset')

    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([])
    expect(screen.getByRole('button', { name: 'Apply · 5 items' })).toBeOnTheScreen()
  })

  test('a picked day matches an item whose window runs into it', async () => {
    await renderBoard()
    await pressControl('Filters')
    await pressControl('First day: Any')

    fireEvent(screen.getByTestId('date-time-dialog'), 'confirm', parseEventTime('11T12:00'))
    await pressControl('Apply · 1 item')

    expect(getCardTitles()).toEqual(['Strike'])
    expect(screen.getByRole('button', { name: 'Remove filter: From Thu, Mar 11' })).toBeOnTheScreen()
  })

  test('one of 1,000 members is found by search, and Unassigned stays selected', async () => {
    const memberships = Array.from({ length: 996 }, (_, index) => [
      `memberships/${EVENT_ID}_crew-${index}`,
      buildMembershipDocument({ id: `crew-${index}`, displayName: `Crew ${index}` }, 'team'),
    ])
    await renderBoard({ documents: Object.fromEntries(memberships) })
    await pressControl('Filters')
    await pressControl('Unassigned', 'checkbox')

    await pressControl('All 1000 people…')
    fireEvent.changeText(screen.getByLabelText('Search people'), '987')
    await pressControl(/Crew 987/, 'checkbox')
    await pressControl('Save · 1 person')

    expect(screen.getByRole('checkbox', { name: 'Crew 987' })).toBeChecked()
    expect(screen.getByRole('checkbox', { name: 'Unassigned' })).toBeChecked()
  })

  test('of 100 tags, a few are chips and the others are found by search', async () => {
    const items = Array.from({ length: 100 }, (_, index) => [
      `items/item-${index}`,
      buildItemDocument({ tags: [`zone-${index}`] }),
    ])
    await renderBoard({ items: Object.fromEntries(items) })
    await pressControl('Filters')
    expect(screen.getAllByRole('checkbox', { name: /^zone-/ })).toHaveLength(7)

    await pressControl('All tags…')
    fireEvent.changeText(screen.getByLabelText('Search tags'), '87')
    await pressControl('zone-87', 'checkbox')
    await pressControl('Save · 1 tag')

    expect(screen.getByRole('button', { name: 'Apply · 1 item' })).toBeOnTheScreen()
  })
})

describe('active filters', () => {
  test('a chip removes only its own filter', async () => {
    await renderBoard()
    await applyFilters('Hall A', 'To do')

    await pressControl('Remove filter: Hall A')

    expect(getCardTitles()).toEqual(['Set chairs', 'Strike'])
  })

  test('survive a restart', async () => {
    const { restartApp } = await renderBoard()
    await applyFilters('Hall B')

    await restartApp()

    await waitFor(() => expect(getCardTitles()).toEqual(['Tie in feeder']))
  })

  test('a deleted location stops filtering', async () => {
    const { backend } = await renderBoard()
    await applyFilters('Hall B')

    await applyAndFlush(() => backend.deleteDocument('locations/hall-b'))

    expect(getCardTitles()).toHaveLength(ITEM_COUNT)
    expect(screen.queryByRole('button', { name: /^Remove filter/ })).toBeNull()
  })
})
