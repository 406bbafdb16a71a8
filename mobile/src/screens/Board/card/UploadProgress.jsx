// The progress of an action's upload. It has its own subscription, so that progress does not render the card.
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import AppText from '../../../components/AppText.jsx'
import ProgressBar from '../../../components/ProgressBar.jsx'
import { spacing } from '../../../constants/theme.js'
import { selectUploadProgress } from '../../../store/queueSelectors.js'

export default function UploadProgress({ actionId }) {
  const fraction = useSelector((state) => selectUploadProgress(state, actionId))

  if (fraction === undefined) return null
  return (
    <View style={styles.row}>
      <ProgressBar fraction={fraction} label="Upload" style={styles.bar} />
      <AppText variant="label" color="textMuted">{`Uploading ${Math.round(fraction * 100)}%`}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingBottom: 2 },
  bar: { flex: 1 },
})
