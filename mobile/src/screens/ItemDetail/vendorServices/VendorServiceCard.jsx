// One vendor service with its provider, quantity and notes.
import { StyleSheet, View } from 'react-native'
import AppText from '../../../components/AppText.jsx'
import Card from '../../../components/Card.jsx'
import IconTile from '../../../components/IconTile.jsx'
import { maxFontScales, spacing } from '../../../constants/theme.js'
import RecordCaption from '../list/RecordCaption.jsx'

export default function VendorServiceCard({ vendorService: { name, provider, quantity, notes } }) {
  return (
    <Card accessible style={styles.card}>
      <View style={styles.row}>
        <IconTile icon="package" />
        <View style={styles.titles}>
          <AppText variant="cardTitle">{name}</AppText>
          <RecordCaption>{provider}</RecordCaption>
        </View>
        {Number.isFinite(quantity) && (
          <AppText
            variant="heading"
            maxFontSizeMultiplier={maxFontScales.fixedBar}
            accessibilityLabel={`Quantity ${quantity}`}
          >{`× ${quantity}`}</AppText>
        )}
      </View>
      <RecordCaption>{notes}</RecordCaption>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.sm, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
})
