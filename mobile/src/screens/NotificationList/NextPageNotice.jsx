// The end of the loaded notifications, when older ones exist.
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import AppText from '../../components/AppText.jsx'
import { spacing } from '../../constants/theme.js'
import { selectAccountConnection } from '../../store/storedSelectors.js'

export default function NextPageNotice() {
  const isOffline = useSelector(selectAccountConnection) === 'offline'

  return (
    <AppText variant="caption" color="textMuted" style={styles.notice}>
      {isOffline ? 'Older notifications are not saved on this phone.' : 'Loading older notifications…'}
    </AppText>
  )
}

const styles = StyleSheet.create({
  notice: { padding: spacing.lg, textAlign: 'center' },
})
