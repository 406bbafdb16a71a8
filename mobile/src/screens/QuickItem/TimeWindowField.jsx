// The quick item's start and end. Each has its own date, so the window can cross midnight.
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'
import { useController } from 'react-hook-form'
import FieldSection from '../../components/FieldSection.jsx'
import RowGroup from '../../components/RowGroup.jsx'
import { useNow } from '../../hooks/useNow.js'
import { formatZoneName } from '../../utils/eventTime.js'
import TimeRow from './TimeRow.jsx'

const QUARTER_HOUR_MS = 15 * millisecondsInMinute

/** Returns the next quarter hour, or the start of an event that is still being planned if that is later. */
function getDefaultStartMs(event, nowMs) {
  const nextQuarterHourMs = Math.ceil((nowMs + 1) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS
  return event.status === 'planning' ? Math.max(nextQuarterHourMs, event.startsAt) : nextQuarterHourMs
}

export default function TimeWindowField({ control, event }) {
  const nowMs = useNow()
  const start = useController({ control, name: 'startsAt', rules: { deps: 'endsAt' } })
  const end = useController({ control, name: 'endsAt' })
  const { timeZone } = event
  const startMs = start.field.value ?? getDefaultStartMs(event, nowMs)

  return (
    <FieldSection
      title={`Time (${formatZoneName(startMs, timeZone)})`}
      error={end.fieldState.error ?? start.fieldState.error}
    >
      <RowGroup>
        <TimeRow
          label="Starts"
          clearLabel="Clear the start"
          timeMs={start.field.value}
          defaultTimeMs={startMs}
          timeZone={timeZone}
          nowMs={nowMs}
          onChange={start.field.onChange}
        />
        <TimeRow
          label="Ends"
          clearLabel="Clear the end"
          timeMs={end.field.value}
          defaultTimeMs={startMs + millisecondsInHour}
          timeZone={timeZone}
          nowMs={nowMs}
          onChange={end.field.onChange}
        />
      </RowGroup>
    </FieldSection>
  )
}
