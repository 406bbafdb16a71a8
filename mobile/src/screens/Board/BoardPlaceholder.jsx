// The shapes of the toolbar and the cards, while a board loads for the first time.
import { StyleSheet, View } from 'react-native'
import LoadingPlaceholder from '../../components/LoadingPlaceholder.jsx'
import { radii, sizes, spacing } from '../../constants/theme.js'
import { useStyles } from '../../hooks/useStyles.js'
import { useBoardLayout } from './useBoardLayout.js'

const WIDE_COLUMN_COUNT = 3

export default function BoardPlaceholder() {
  const styles = useStyles(createStyles)
  const { isWide } = useBoardLayout()

  return (
    <>
      <View style={styles.control} />
      {!isWide && <View style={styles.control} />}
      <View style={styles.columns}>
        {Array.from({ length: isWide ? WIDE_COLUMN_COUNT : 1 }, (_, index) => (
          <View key={index} aria-hidden={index > 0} style={styles.column}>
            <LoadingPlaceholder shape="cards" />
          </View>
        ))}
      </View>
    </>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    control: {
      height: sizes.touchTarget,
      marginHorizontal: spacing.lg,
      marginBottom: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: palette.surfaceVariant,
    },
    columns: { flex: 1, flexDirection: 'row' },
    column: { flex: 1 },
  })
