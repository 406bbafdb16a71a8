// Tests ticking, adding, renaming and deleting checklist entries.
import { screen, waitFor } from '@testing-library/react-native'
import { pressControl } from '../../../../../tests/support/native/renderApp.js'
import { enterText, renderItemDetail } from '../../../../../tests/support/native/renderItemDetail.js'

const FIELD_LABEL = 'What needs doing?'
const records = {
  'checklist/motors': { text: 'Inspect motors', done: true, doneByName: 'Diego Ruiz', sortOrder: 0 },
  'checklist/level': { text: 'Float and level', done: false, sortOrder: 4 },
}

const getEntry = (name) => screen.getByRole('checkbox', { name })

test('shows the progress and who ticked an entry', async () => {
  await renderItemDetail({ records })

  expect(await screen.findByText('1/2')).toBeOnTheScreen()
  expect(getEntry('Inspect motors')).toBeChecked()
  expect(getEntry('Inspect motors')).toHaveTextContent(/Diego Ruiz/)
})

test('a tick counts at once and is pending until the server confirms it', async () => {
  const { confirmRequest, getRequests } = await renderItemDetail({ role: 'vendor', records })

  await pressControl('Float and level', 'checkbox')

  expect(getRequests()).toMatchObject([{ kind: 'setChecklistEntryDone', payload: { entryId: 'level', done: true } }])
  expect(screen.getByText('2/2')).toBeOnTheScreen()
  expect(getEntry('Float and level')).toHaveTextContent(/Dana Kim · Pending/)
  await confirmRequest()
  expect(getEntry('Float and level')).not.toHaveTextContent(/Pending/)
})

describe('a refused tick', () => {
  async function renderRefusedTick(reason = 'not_permitted') {
    const app = await renderItemDetail({ records })
    await pressControl('Float and level', 'checkbox')
    await app.refuseRequest(reason)
    return app
  }

  test('shows on its row and can be retried there', async () => {
    const { getRequests } = await renderRefusedTick()
    expect(getEntry('Float and level')).toHaveTextContent(/Not sent/)

    await pressControl('Retry Float and level')

    expect(getRequests()).toHaveLength(2)
  })

  test('has no Retry when sending it again cannot succeed', async () => {
    await renderRefusedTick('not_found')

    expect(getEntry('Float and level')).toHaveTextContent(/Not sent/)
    expect(screen.queryByRole('button', { name: 'Retry Float and level' })).toBeNull()
  })

  test('can be discarded from its menu', async () => {
    await renderRefusedTick()

    await pressControl('Options for Float and level')
    await pressControl('Discard')

    expect(screen.queryByRole('header', { name: 'Unsent change' })).toBeNull()
    expect(getEntry('Float and level')).not.toHaveTextContent(/Not sent/)
  })
})

test('a crew lead adds an entry after the last one', async () => {
  const { getRequests } = await renderItemDetail({ role: 'crew_lead', records })

  await pressControl('Add entry')
  await enterText(FIELD_LABEL, 'Lock out')
  await pressControl('Save')

  expect(getRequests()).toMatchObject([{ kind: 'addChecklistEntry', payload: { text: 'Lock out', sortOrder: 5 } }])
  expect(getEntry('Lock out')).not.toBeChecked()
})

test('a crew lead renames an entry', async () => {
  await renderItemDetail({ role: 'crew_lead', records })

  await pressControl('Options for Float and level')
  await enterText(FIELD_LABEL, 'Level at 4 ft')
  await pressControl('Save')

  expect(getEntry('Level at 4 ft')).toBeOnTheScreen()
})

test.each([
  [true, '1/1'],
  [false, '1/2'],
])('answering %s to "Delete this entry?" leaves %s', async (answer, expectedProgress) => {
  const { device } = await renderItemDetail({ records })
  device.dialogs.setAnswer(answer)

  await pressControl('Options for Float and level')
  await pressControl('Delete entry')

  expect(screen.getByText(expectedProgress)).toBeOnTheScreen()
})

test.each([
  ['blank', '  ', 'Enter what needs doing.'],
  ['too long', 'x'.repeat(201), 'The entry has 201 characters. The limit is 200.'],
])('an entry that is %s gets a message and keeps its text', async (_description, text, expectedMessage) => {
  await renderItemDetail()

  await pressControl('Add entry')
  await enterText(FIELD_LABEL, text)
  await pressControl('Save')

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage)
  expect(screen.getByLabelText(FIELD_LABEL).props.value).toBe(text)
})

test('closing the sheet asks before it discards a typed entry', async () => {
  const { device } = await renderItemDetail()
  await pressControl('Add entry')
  await enterText(FIELD_LABEL, 'Lock out')

  device.dialogs.setAnswer(false)
  await pressControl('Close sheet')

  await waitFor(() => expect(device.dialogs.requests).toHaveLength(1))
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Lock out')
})

test.each(['vendor', 'team'])('role %s cannot add, rename or delete entries', async (role) => {
  await renderItemDetail({ role, records })

  expect(await screen.findAllByRole('checkbox')).toHaveLength(2)
  expect(screen.queryAllByRole('button', { name: /Add entry|Options for/ })).toEqual([])
})

test('a checklist of 200 entries renders only those near the screen and takes no more', async () => {
  const entries = Array.from({ length: 200 }, (_, index) => [
    `checklist/e${index}`,
    { text: `Step ${index}`, sortOrder: index },
  ])
  await renderItemDetail({ records: Object.fromEntries(entries) })

  expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(50)
  expect(screen.getByRole('button', { name: 'This checklist has 200 entries. The limit is 200.' })).toBeDisabled()
})
