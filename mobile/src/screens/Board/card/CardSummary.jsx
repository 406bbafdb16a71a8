// A card's title, number, details and completion photo.
import { StyleSheet, View } from 'react-native'
import AppText from '../../../components/AppText.jsx'
import StoredImage from '../../../components/StoredImage.jsx'
import { maxFontScales, spacing } from '../../../constants/theme.js'
import { useBoard } from '../BoardContext.js'
import CardDetails from './CardDetails.jsx'

const THUMBNAIL_SIZE = 48

export default function CardSummary({ item, details }) {
  const { hasNarrowCards } = useBoard()
  const hasThumbnail = item.status === 'done' && Boolean(item.completionThumbnailKey)
  const isNumberAboveThumbnail = hasThumbnail && hasNarrowCards

  const numberText = item.itemNumber ? (
    <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={maxFontScales.fixedBar} style={styles.number}>
      {`#${item.itemNumber}`}
    </AppText>
  ) : null

  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <View style={styles.row}>
          <AppText variant="cardTitle" style={styles.fill}>
            {item.title}
          </AppText>
          {!isNumberAboveThumbnail && numberText}
        </View>
        <CardDetails details={details} />
      </View>
      {hasThumbnail && (
        <View style={styles.aside}>
          {isNumberAboveThumbnail && numberText}
          <StoredImage storageKey={item.completionThumbnailKey} label="Completion photo" size={THUMBNAIL_SIZE} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  number: { marginTop: 2 },
  aside: { alignItems: 'flex-end', gap: spacing.xs },
})
