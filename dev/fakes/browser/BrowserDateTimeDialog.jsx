// DateTimeDialog for the browser preview: the app's sheet around the browser's own date input.
import { useState } from 'react'
import DateTimeSheet from '@rigday/mobile/src/components/DateTimeSheet.jsx'
import { radii, sizes, spacing, typography } from '@rigday/mobile/src/constants/theme.js'
import { useTheme } from '@rigday/mobile/src/context/ThemeContext.js'
import { getZoneRule } from '@rigday/mobile/src/utils/zoneRules.js'
import { fromZonedTime } from 'date-fns-tz/fromZonedTime'

const INPUTS_BY_MODE = {
  date: { type: 'date', label: 'Date', textLength: 'YYYY-MM-DD'.length },
  datetime: { type: 'datetime-local', label: 'Date and time', textLength: 'YYYY-MM-DDTHH:mm'.length },
}

export default function BrowserDateTimeDialog({ mode, value, timeZone, ...sheetProps }) {
  const { palette, isDark } = useTheme()
  const [selectedMs, setSelectedMs] = useState(value)
  const { type, label, textLength } = INPUTS_BY_MODE[mode]
  const wallClockText = new Date(value + getZoneRule(value, timeZone).offsetMs).toISOString().replace('Z', '')

  /** A date input keeps the time of day, as the native pickers do. `text` is empty while the input is incomplete. */
  function selectText(text) {
    if (text.length === textLength)
      setSelectedMs(fromZonedTime(text + wallClockText.slice(textLength), timeZone).getTime())
  }

  return (
    <DateTimeSheet value={selectedMs} timeZone={timeZone} {...sheetProps}>
      <input
        type={type}
        aria-label={label}
        defaultValue={wallClockText.slice(0, textLength)}
        onChange={(event) => selectText(event.target.value)}
        style={{ ...createInputStyle(palette), colorScheme: isDark ? 'dark' : 'light' }}
      />
    </DateTimeSheet>
  )
}

const createInputStyle = (palette) => ({
  height: sizes.primaryButton,
  paddingInline: spacing.lg,
  border: `1px solid ${palette.border}`,
  borderRadius: radii.control,
  backgroundColor: palette.surface,
  color: palette.text,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
})
