// Tests the Quick Item form, from the Board and back to it.
import { AppError } from '@rigday/domain'
import { fireEvent, screen, within } from '@testing-library/react-native'
import { buildMembershipDocument, EVENT_ID } from '../../../../tests/support/native/documents.js'
import { applyAndFlush, pressControl } from '../../../../tests/support/native/renderApp.js'
import { getCard, parseEventTime, renderBoard } from '../../../../tests/support/native/renderBoard.js'

let app

function typeText(label, text) {
  return applyAndFlush(() => void fireEvent.changeText(screen.getByLabelText(label), text))
}

async function pickTime(rowName, dayAndTime) {
  await pressControl(rowName)
  await applyAndFlush(() => fireEvent(screen.getByTestId('date-time-dialog'), 'confirm', parseEventTime(dayAndTime)))
}

function getSentPayloads() {
  return app.backend.calls.map((call) => call.request.payload)
}

beforeEach(async () => {
  app = await renderBoard()
  await pressControl('Quick item')
  await typeText('Title', 'Extra chairs')
})

describe('saving', () => {
  test('sends every field, with a window that crosses midnight', async () => {
    await pressControl('Hall A', 'checkbox')
    await pressControl('Hall B', 'checkbox')
    await pickTime(/^Starts/, '09T23:00')
    await pickTime(/^Ends/, '10T02:00')
    await pressControl(/^Assignees/)
    await pressControl(/Dana Kim/, 'checkbox')
    await pressControl('Save · 1 person')
    await pressControl('stage', 'checkbox')

    await pressControl('Save item')

    expect(getSentPayloads()).toEqual([
      {
        title: 'Extra chairs',
        locationId: 'hall-b',
        startsAt: parseEventTime('09T23:00'),
        endsAt: parseEventTime('10T02:00'),
        assigneeIds: ['dana'],
        tags: ['stage'],
      },
    ])
  })

  test('puts the item on the Board as To do before the server answers', async () => {
    await pressControl('Save item')

    expect(await screen.findByRole('button', { name: 'Extra chairs, To do, Pending' })).toBeOnTheScreen()
    expect(app.device.dialogs.requests).toEqual([])
  })

  test('marks the card when the server refuses the item', async () => {
    await pressControl('Save item')

    await applyAndFlush(() => app.backend.calls[0].reject(new AppError('not_permitted', 'The role is crew_lead')))

    expect(within(getCard('Extra chairs')).getByText('Not sent')).toBeOnTheScreen()
  })

  test('includes a new tag that was typed but not added', async () => {
    await pressControl('New tag')
    await typeText('New tag', 'seating')
    await pressControl('Add tag')
    await typeText('New tag', ' foyer ')

    await pressControl('Save item')

    expect(getSentPayloads()).toMatchObject([{ tags: ['seating', 'foyer'] }])
  })

  test('a double tap saves one item', async () => {
    const saveButton = screen.getByRole('button', { name: 'Save item' })

    await applyAndFlush(() => {
      fireEvent.press(saveButton)
      fireEvent.press(saveButton)
    })
    await applyAndFlush(() => app.backend.calls[0].resolve({ updatedAt: parseEventTime('09T10:43') }))

    expect(getSentPayloads()).toHaveLength(1)
  })

  test('a full disk is reported and the input is kept', async () => {
    app.device.keyValueStorage.setFull(true)

    await pressControl('Save item')

    expect(screen.getByText(/^Not saved: this phone is out of storage/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Extra chairs')
  })
})

describe('validation', () => {
  test.each([
    ['Enter a title.', '   '],
    ['The title has 121 characters. The limit is 120.', 'x'.repeat(121)],
  ])('refuses a title with "%s" and keeps the text', async (expectedMessage, title) => {
    await typeText('Title', title)

    await pressControl('Save item')

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(screen.getByLabelText('Title')).toHaveProp('value', title)
    expect(getSentPayloads()).toEqual([])
  })

  test('refuses a new tag that is too long', async () => {
    await pressControl('New tag')
    await typeText('New tag', 'x'.repeat(41))

    await pressControl('Save item')

    expect(screen.getByText('The tag has 41 characters. The limit is 40.')).toBeOnTheScreen()
    expect(getSentPayloads()).toEqual([])
  })

  test('reports an end before the start while the title is still empty', async () => {
    await typeText('Title', '')

    await pickTime(/^Starts/, '09T23:00')
    await pickTime(/^Ends/, '09T02:00')

    expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen()
  })

  test('reports an end before the start, until the start is cleared', async () => {
    await pickTime(/^Ends/, '09T12:00')
    await pickTime(/^Starts/, '09T13:00')
    expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen()

    await pressControl('Clear the start')

    expect(screen.queryByText('The end must be after the start.')).toBeNull()
  })
})

test("the picker opens at the next quarter hour, in the event's time zone", async () => {
  await pressControl(/^Starts/)

  expect(screen.getByTestId('date-time-dialog').props).toMatchObject({
    mode: 'datetime',
    value: parseEventTime('09T10:45'),
    timeZone: 'America/Chicago',
  })
})

describe('closing', () => {
  test.each([
    ['Keep editing', false, 1],
    ['Discard', true, 0],
  ])('with input asks first, and obeys %s', async (_answerLabel, answer, expectedFieldCount) => {
    app.device.dialogs.setAnswer(answer)

    await pressControl('Close')

    expect(app.device.dialogs.requests).toMatchObject([{ title: 'Discard this item?' }])
    expect(screen.queryAllByDisplayValue('Extra chairs')).toHaveLength(expectedFieldCount)
  })

  test('an empty form does not ask', async () => {
    await typeText('Title', '')

    await pressControl('Close')

    expect(app.device.dialogs.requests).toEqual([])
    expect(screen.queryByLabelText('Title')).toBeNull()
  })
})

test('losing the producer role replaces the form', async () => {
  const membership = buildMembershipDocument(app.user, 'team')

  await applyAndFlush(() => app.backend.setDocument(`memberships/${EVENT_ID}_${app.user.id}`, membership))

  expect(await screen.findByText('Only producers add quick items')).toBeOnTheScreen()
})
