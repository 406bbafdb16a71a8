// The Board's top bar: the event's name, the connection indicator and the event's local time.
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import AppText from '../../components/AppText.jsx'
import NotificationBell from '../../components/NotificationBell.jsx'
import ScreenHeader from '../../components/ScreenHeader.jsx'
import { OFFLINE_MESSAGE } from '../../constants/connection.js'
import { maxFontScales, radii } from '../../constants/theme.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { useLargeText } from '../../hooks/useLargeText.js'
import { useNow } from '../../hooks/useNow.js'
import { useStyles } from '../../hooks/useStyles.js'
import { selectBoardConnection, selectEvent } from '../../store/storedSelectors.js'
import { formatTime, formatZoneName } from '../../utils/eventTime.js'

const NO_BREAK_SPACE = '\u00A0'

const CONNECTION_APPEARANCE = {
  connecting: { label: 'Connecting', tone: 'neutral' },
  live: { label: 'Live', tone: 'accent' },
  offline: { label: OFFLINE_MESSAGE, tone: 'warning' },
}

/** The indicator describes the data on screen, so it shows only when `isLoaded`. `children` are further actions. */
export default function BoardHeader({ eventId, isLoaded = true, children }) {
  const styles = useStyles(createStyles)
  const nowMs = useNow()
  const isLargeText = useLargeText()
  const event = useSelector((state) => selectEvent(state, eventId))
  const connection = useSelector((state) => selectBoardConnection(state, eventId))
  const { label, tone } = CONNECTION_APPEARANCE[connection]
  const isOffline = isLoaded && connection === 'offline'
  useAnnouncement(isOffline ? label : null)

  if (!event) return <ScreenHeader isFullWidth />

  // The offline label and large text leave no room for the zone. Where the time does not fit either, it wraps whole.
  const time = formatTime(nowMs, event.timeZone).replace(' ', NO_BREAK_SPACE)
  const localTime = isOffline || isLargeText ? time : `${time} ${formatZoneName(nowMs, event.timeZone)}`
  const indicatorWithTime = (
    <>
      {connection === 'live' && (
        <View style={styles.dotFrame}>
          <View style={styles.dot} />
        </View>
      )}
      <AppText variant="captionStrong" tone={tone} maxFontSizeMultiplier={maxFontScales.fixedBar}>
        {label}
      </AppText>
      {isOffline ? '  ' : ' · '}
      {localTime}
    </>
  )

  return (
    <ScreenHeader
      isFullWidth
      title={event.name}
      subtitleLineCount={2}
      subtitle={isLoaded ? indicatorWithTime : localTime}
    >
      {children}
      <NotificationBell />
    </ScreenHeader>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    // A view inside text has no margins.
    dotFrame: { width: 13, height: 9 },
    dot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: palette.accentText },
  })
