// A recycling single-column list of cards under section headings, which runs to the bottom of the screen.
import { FlashList } from '@shopify/flash-list'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { formColumn, spacing } from '../constants/theme.js'
import { useBottomPadding } from '../hooks/useBottomPadding.js'
import SectionHeading from './SectionHeading.jsx'

// With maintainVisibleContentPosition on, a record added at the top would land above the visible area.
const MAINTAIN_POSITION_DISABLED = { disabled: true }

function getSectionRows({ key, title, records }) {
  const recordRows = records.map((record) => ({ key: `${key}/${record.id}`, type: key, record }))
  return title && records.length > 0 ? [{ key, type: 'heading', title }, ...recordRows] : recordRows
}

/**
 * `sections` is a list of `{ key, title, records }`; one without records is left out. Each record has an `id` and is
 * drawn by `renderRecord(record, sectionKey)`. Unlisted props go to FlashList.
 */
export default function SectionedList({ sections, renderRecord, ...listProps }) {
  const paddingBottom = useBottomPadding()
  const rows = useMemo(() => sections.flatMap(getSectionRows), [sections])

  function renderRow({ item: row }) {
    return (
      <View style={styles.row}>
        {row.type === 'heading' ? (
          <SectionHeading title={row.title} style={styles.heading} />
        ) : (
          renderRecord(row.record, row.type)
        )}
      </View>
    )
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={MAINTAIN_POSITION_DISABLED}
      contentContainerStyle={{ paddingBottom }}
      {...listProps}
    />
  )
}

const styles = StyleSheet.create({
  row: { ...formColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  heading: { marginTop: spacing.md },
})
