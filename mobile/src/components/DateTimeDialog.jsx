// The system's date and time picker in a given time zone, open for as long as it is mounted.
import { useEffect, useEffectEvent, useState } from 'react'
import { Platform, StyleSheet } from 'react-native'
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useServices } from '../context/ServicesContext.js'
import { useTheme } from '../context/ThemeContext.js'
import { getSupportedZone } from '../utils/zoneRules.js'
import DateTimeSheet from './DateTimeSheet.jsx'

function IosDialog({ mode, value, timeZone, ...sheetProps }) {
  const { palette, isDark } = useTheme()
  const [selectedMs, setSelectedMs] = useState(value)

  return (
    <DateTimeSheet value={selectedMs} timeZone={timeZone} {...sheetProps}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={new Date(selectedMs)}
        timeZoneName={timeZone}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={palette.accentText}
        onValueChange={(event, date) => setSelectedMs(date.getTime())}
        style={styles.picker}
      />
    </DateTimeSheet>
  )
}

/** Android has no combined picker, so 'datetime' is a date dialog followed by a time dialog. */
function AndroidDialog({ mode, value, timeZone, onConfirm, onCancel }) {
  const { reportError } = useServices()
  const [step, setStep] = useState({ mode: 'date', value: new Date(value) })

  const finishStep = useEffectEvent((date) => {
    if (!date) onCancel()
    else if (mode === 'datetime' && step.mode === 'date') setStep({ mode: 'time', value: date })
    else onConfirm(date.getTime())
  })

  useEffect(() => {
    let isOpen = true

    function receiveResult(date) {
      if (!isOpen) return
      isOpen = false
      finishStep(date)
    }

    DateTimePickerAndroid.open({
      ...step,
      timeZoneName: timeZone,
      onValueChange: (event, date) => receiveResult(date),
      onDismiss: () => receiveResult(null),
      onError(error) {
        reportError(error)
        receiveResult(null)
      },
    })
    return () => {
      if (isOpen) DateTimePickerAndroid.dismiss(step.mode).catch(reportError)
      isOpen = false
    }
  }, [step, timeZone, reportError])

  return null
}

/** Props: `{ mode: 'date' | 'datetime', title, value, timeZone, onConfirm(value), onCancel }`; times in milliseconds. */
export default function DateTimeDialog({ timeZone, ...dialogProps }) {
  const Dialog = Platform.OS === 'android' ? AndroidDialog : IosDialog
  return <Dialog timeZone={getSupportedZone(timeZone)} {...dialogProps} />
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } })
