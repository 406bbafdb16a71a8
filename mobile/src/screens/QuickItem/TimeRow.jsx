// One optional date and time, chosen with the phone's picker in the event's time zone.
import { useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText.jsx'
import IconButton from '../../components/IconButton.jsx'
import ListRow from '../../components/ListRow.jsx'
import { spacing } from '../../constants/theme.js'
import { useServices } from '../../context/ServicesContext.js'
import { useLargeText } from '../../hooks/useLargeText.js'
import { formatDateTime } from '../../utils/eventTime.js'

/** While `timeMs` is null, the picker opens at `defaultTimeMs`. */
export default function TimeRow({ label, clearLabel, timeMs, defaultTimeMs, timeZone, nowMs, onChange }) {
  const { DateTimeDialog } = useServices()
  const isLargeText = useLargeText()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const hasTime = timeMs !== null
  const text = hasTime ? formatDateTime(timeMs, timeZone, nowMs) : 'Add'

  function openPicker() {
    Keyboard.dismiss()
    setIsPickerOpen(true)
  }

  function saveTime(pickedTimeMs) {
    onChange(pickedTimeMs)
    setIsPickerOpen(false)
  }

  const valueText = (
    <AppText variant="bodyStrong" color={hasTime ? 'text' : 'accentText'}>
      {text}
    </AppText>
  )

  return (
    <View style={styles.row}>
      <ListRow
        icon="clock"
        title={label}
        subtitle={isLargeText ? text : null}
        trailing={!isLargeText && valueText}
        accessibilityLabel={`${label}: ${text}`}
        onPress={openPicker}
        style={[styles.picker, hasTime && styles.besideButton]}
      />
      {hasTime && (
        <IconButton
          variant="plain"
          icon="x"
          label={clearLabel}
          onPress={() => onChange(null)}
          style={styles.clearButton}
        />
      )}
      {isPickerOpen && (
        <DateTimeDialog
          mode="datetime"
          title={label}
          value={timeMs ?? defaultTimeMs}
          timeZone={timeZone}
          onConfirm={saveTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  picker: { flex: 1 },
  besideButton: { paddingRight: 0 },
  clearButton: { marginRight: spacing.xs },
})
