// A wrapping row of labels.
import { StyleSheet, View } from 'react-native'

export default function LabelRow({ children }) {
  return <View style={styles.row}>{children}</View>
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
})
