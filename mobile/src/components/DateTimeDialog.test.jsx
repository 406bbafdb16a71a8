// Tests the iOS sheet and the chained Android dialogs through the same user steps.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { ServicesContext } from '../context/ServicesContext.js'
import DateTimeDialog from './DateTimeDialog.jsx'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}))
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }))

const INITIAL_TIME = new Date('2027-03-09T09:00:00-06:00')
const PICKED_DAY = new Date('2027-03-11T09:00:00-06:00')
const PICKED_TIME = new Date('2027-03-11T23:30:00-06:00')
const SERVICES = { reportError: jest.fn() }

const picker = Platform.select({
  ios: {
    getProps: () => screen.UNSAFE_getByType(DateTimePicker).props,
    confirm: () => fireEvent.press(screen.getByRole('button', { name: 'Done' })),
    cancel: () => fireEvent.press(screen.getByRole('button', { name: 'Close sheet' })),
  },
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    cancel: () => act(() => picker.getProps().onDismiss()),
  },
})

function pickValue(date) {
  act(() => picker.getProps().onValueChange({}, date))
}

function renderDialog(mode) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() }
  const createElement = () => (
    <ServicesContext value={SERVICES}>
      <DateTimeDialog
        mode={mode}
        title="Starts"
        value={INITIAL_TIME.getTime()}
        timeZone="America/Chicago"
        onConfirm={(value) => callbacks.onConfirm(value)}
        onCancel={callbacks.onCancel}
      />
    </ServicesContext>
  )
  render(createElement())
  return { ...callbacks, rerenderDialog: () => screen.rerender(createElement()) }
}

beforeEach(() => {
  jest.clearAllMocks()
})

test('opens at the given time in the given time zone', () => {
  renderDialog('date')

  expect(picker.getProps()).toMatchObject({ mode: 'date', value: INITIAL_TIME, timeZoneName: 'America/Chicago' })
})

test('confirms a picked day', () => {
  const { onConfirm } = renderDialog('date')

  pickValue(PICKED_DAY)
  picker.confirm?.()

  expect(onConfirm.mock.calls).toEqual([[PICKED_DAY.getTime()]])
})

test('offers the time on the picked day, then confirms both', () => {
  const { onConfirm } = renderDialog('datetime')

  pickValue(PICKED_DAY)
  expect(picker.getProps()).toMatchObject({
    mode: Platform.select({ ios: 'datetime', android: 'time' }),
    value: PICKED_DAY,
    timeZoneName: 'America/Chicago',
  })
  pickValue(PICKED_TIME)
  picker.confirm?.()

  expect(onConfirm.mock.calls).toEqual([[PICKED_TIME.getTime()]])
})

test('cancelling after the day is picked confirms nothing', async () => {
  const { onConfirm, onCancel } = renderDialog('datetime')

  pickValue(PICKED_DAY)
  picker.cancel()

  await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1))
  expect(onConfirm).not.toHaveBeenCalled()
})

if (Platform.OS === 'android') {
  test('a new render does not reset the open dialog', () => {
    const { rerenderDialog } = renderDialog('date')

    rerenderDialog()

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
  })

  test('unmounting closes the open dialog', () => {
    renderDialog('datetime')
    pickValue(PICKED_DAY)

    screen.unmount()

    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['time']])
  })
}
