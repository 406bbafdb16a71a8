// One end of the date range, chosen with the phone's date picker.
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import AppText from '../../../components/AppText.jsx'
import Icon from '../../../components/Icon.jsx'
import PressableScale from '../../../components/PressableScale.jsx'
import { radii, spacing } from '../../../constants/theme.js'
import { useServices } from '../../../context/ServicesContext.js'
import { useStyles } from '../../../hooks/useStyles.js'
import { formatDay, getDayIndex, getNoonMs } from '../../../utils/eventTime.js'
import { useBoard } from '../BoardContext.js'

/** While `dayIndex` is null, the picker opens at `defaultDayIndex`. */
export default function DayField({ label, dayIndex, defaultDayIndex, onChange }) {
  const styles = useStyles(createStyles)
  const { DateTimeDialog } = useServices()
  const { timeZone } = useBoard()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const text = dayIndex === null ? 'Any' : formatDay(dayIndex)
  const color = dayIndex === null ? 'textMuted' : 'text'

  function saveDay(timeMs) {
    onChange(getDayIndex(timeMs, timeZone))
    setIsPickerOpen(false)
  }

  return (
    <>
      <PressableScale
        accessibilityLabel={`${label}: ${text}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.field}
      >
        <Icon name="calendar" size={18} color={color} />
        <AppText color={color} style={styles.text}>
          {text}
        </AppText>
      </PressableScale>
      {isPickerOpen && (
        <DateTimeDialog
          mode="date"
          title={label}
          value={getNoonMs(dayIndex ?? defaultDayIndex, timeZone)}
          timeZone={timeZone}
          onConfirm={saveDay}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    field: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.md,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: radii.control,
      backgroundColor: palette.surface,
    },
    text: { flex: 1 },
  })
