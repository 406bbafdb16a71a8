// The search field and the choice of grouping.
import { StyleSheet, View } from 'react-native'
import SearchField from '../../components/SearchField.jsx'
import SegmentedControl from '../../components/SegmentedControl.jsx'
import { spacing } from '../../constants/theme.js'
import { useBoardLayout } from './useBoardLayout.js'

const GROUPING_OPTIONS = [
  { value: 'status', label: 'Status' },
  { value: 'location', label: 'Location' },
  { value: 'schedule', label: 'Schedule' },
]

/** `children` are the controls beside the search field. */
export default function BoardToolbar({
  searchInput,
  grouping,
  onSearchChange,
  onSearchFocus,
  onGroupingChange,
  children,
}) {
  const { isWide } = useBoardLayout()

  return (
    <View style={[styles.toolbar, isWide && styles.row]}>
      <View style={[styles.row, isWide && styles.wideSearch]}>
        <SearchField
          placeholder="Search items"
          value={searchInput}
          onChangeText={onSearchChange}
          onFocus={onSearchFocus}
          style={styles.fill}
        />
        {children}
      </View>
      <SegmentedControl
        label="Group by"
        options={GROUPING_OPTIONS}
        value={grouping}
        onChange={onGroupingChange}
        style={isWide && styles.fill}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  wideSearch: { flex: 2 },
})
