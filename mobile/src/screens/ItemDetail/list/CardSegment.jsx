// One list row drawn as a part of a card, so that a recycling list looks like a RowGroup.
import { StyleSheet, View } from 'react-native'
import Divider from '../../../components/Divider.jsx'
import { radii } from '../../../constants/theme.js'
import { useStyles } from '../../../hooks/useStyles.js'

/** Lays `children` out in a row. */
export default function CardSegment({ isFirst, isLast, children }) {
  const styles = useStyles(createStyles)

  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <View style={styles.row}>{children}</View>
    </View>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    segment: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
    first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    row: { flexDirection: 'row', alignItems: 'center' },
  })
