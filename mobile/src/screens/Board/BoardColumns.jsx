// Groups of cards as columns side by side, for wide windows.
import { useCallback, useImperativeHandle, useRef, useState } from 'react'
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native'
import AppText from '../../components/AppText.jsx'
import { radii, spacing } from '../../constants/theme.js'
import { useStyles } from '../../hooks/useStyles.js'
import { hasNowLine } from '../../store/board/schedule.js'
import BoardList from './BoardList.jsx'

const COLUMN_PADDING = 5
const EDGE_PADDING = spacing.lg - COLUMN_PADDING
const COLUMN_WIDTHS = { minimum: 216, scrolling: 310, maximum: 440 }
const VIEWABILITY = { itemVisiblePercentThreshold: 50 }

/** Columns share the window when they all fit in it, and otherwise scroll. */
function getColumnWidth(columnCount, { width, fontScale }) {
  const sharedWidth = (width - 2 * EDGE_PADDING) / columnCount
  const canShareWindow = sharedWidth >= COLUMN_WIDTHS.minimum * fontScale
  return Math.min(canShareWindow ? sharedWidth : COLUMN_WIDTHS.scrolling * fontScale, COLUMN_WIDTHS.maximum)
}

/** FlatList leaves the earlier columns blank until it has scrolled, so the index must be one that it can scroll to. */
function getInitialIndex(groups, visibleColumnCount) {
  return Math.max(0, Math.min(groups.findIndex(hasNowLine), groups.length - visibleColumnCount))
}

/** Has the `ref` of BoardList, and opens at the column with the Now line. `onVisibleGroupsChange` must be stable. */
export default function BoardColumns({ ref, groups, bottomPadding, onVisibleGroupsChange }) {
  const styles = useStyles(createStyles)
  const listRef = useRef(null)
  const { width, fontScale } = useWindowDimensions()
  const columnWidth = getColumnWidth(groups.length, { width, fontScale })
  const [initialIndex] = useState(() => getInitialIndex(groups, Math.floor(width / columnWidth)))

  useImperativeHandle(ref, () => ({
    scrollToGroup: (group, { animated }) => listRef.current.scrollToItem({ item: group, animated }),
  }))

  const reportVisibleGroups = useCallback(
    ({ viewableItems }) => onVisibleGroupsChange(viewableItems.map((viewable) => viewable.item)),
    [onVisibleGroupsChange],
  )

  const emptyNote = (
    <View style={styles.emptyNote}>
      <AppText variant="caption" color="textMuted">
        No items
      </AppText>
    </View>
  )

  function renderColumn({ item: group }) {
    return (
      <View style={{ width: columnWidth }}>
        <BoardList
          groups={[group]}
          footer={group.items.length === 0 ? emptyNote : null}
          sidePadding={COLUMN_PADDING}
          bottomPadding={bottomPadding}
        />
      </View>
    )
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={groups}
      renderItem={renderColumn}
      getItemLayout={(data, index) => ({ index, length: columnWidth, offset: columnWidth * index })}
      initialScrollIndex={initialIndex}
      initialNumToRender={4}
      windowSize={3}
      contentContainerStyle={styles.columns}
      keyboardShouldPersistTaps="handled"
      onViewableItemsChanged={reportVisibleGroups}
      viewabilityConfig={VIEWABILITY}
    />
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    columns: { paddingHorizontal: EDGE_PADDING },
    emptyNote: {
      alignItems: 'center',
      marginHorizontal: COLUMN_PADDING,
      padding: spacing.xl,
      borderRadius: radii.card,
      backgroundColor: palette.surfaceVariant,
    },
  })
