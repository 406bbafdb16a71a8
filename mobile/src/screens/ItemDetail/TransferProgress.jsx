// The progress of an upload or a download, as a bar and a percentage.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText.jsx'
import ProgressBar from '../../components/ProgressBar.jsx'
import { spacing } from '../../constants/theme.js'

export default function TransferProgress({ label, fraction }) {
  return (
    <View style={styles.row}>
      <ProgressBar label={label} fraction={fraction} style={styles.bar} />
      <AppText
        variant="caption"
        color="textMuted"
        style={styles.percentage}
      >{`${Math.round(fraction * 100)}%`}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { flex: 1 },
  percentage: { minWidth: 36, textAlign: 'right' },
})
