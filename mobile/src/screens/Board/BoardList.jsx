// Groups of cards in one vertical list, under sticky headers that collapse them.
import { FlashList } from '@shopify/flash-list'
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/theme.js'
import { useStyles } from '../../hooks/useStyles.js'
import { getBoardRows, getHeaderIndexes, getRowType, NOW_LINE_ROW } from '../../store/board/boardRows.js'
import { toggleValue } from '../../utils/toggleValue.js'
import BoardCard from './card/BoardCard.jsx'
import GroupHeader from './GroupHeader.jsx'
import NowLine from './NowLine.jsx'

const NOW_LINE_VIEW_POSITION = 0.5
// Maintaining the position would put a card that arrives at the top of the list above the visible area.
const CONTENT_POSITION = { disabled: true }

const getRowId = (row) => row.id

/** `ref` receives `{ scrollToGroup(group, { animated }) }`. A list that has the Now line opens at it. */
export default function BoardList({
  ref,
  groups,
  header,
  footer,
  sidePadding = spacing.lg,
  bottomPadding,
  onVisibleGroupsChange,
}) {
  const styles = useStyles(createStyles)
  const listRef = useRef(null)
  const [collapsedKeys, setCollapsedKeys] = useState([])
  const [scrollTarget, setScrollTarget] = useState(null)
  const rows = useMemo(() => getBoardRows(groups, collapsedKeys), [groups, collapsedKeys])
  const headerIndexes = useMemo(() => getHeaderIndexes(rows), [rows])

  const scrollToRow = useEffectEvent(({ rowId, ...scrollOptions }) => {
    const index = rows.findIndex((row) => row.id === rowId)
    if (index !== -1) listRef.current.scrollToIndex({ index, animated: false, ...scrollOptions })
  })

  // Scrolling waits for the render, because collapsing or expanding a group changes how far the list can scroll.
  useEffect(() => {
    if (scrollTarget) scrollToRow(scrollTarget)
  }, [scrollTarget])

  useImperativeHandle(ref, () => ({
    scrollToGroup(group, { animated }) {
      setCollapsedKeys((keys) => keys.filter((key) => key !== group.key))
      setScrollTarget({ rowId: group.key, animated })
    },
  }))

  function toggleGroup(group, isHeaderStuck) {
    setCollapsedKeys((keys) => toggleValue(keys, group.key))
    if (isHeaderStuck) setScrollTarget({ rowId: group.key })
  }

  function reportVisibleGroups({ viewableItems }) {
    const groupIndexes = viewableItems.map(({ index }) =>
      headerIndexes.findLastIndex((headerIndex) => headerIndex <= index),
    )
    onVisibleGroupsChange(groups.filter((group, index) => groupIndexes.includes(index)))
  }

  function renderRow({ item: row, target }) {
    const rowType = getRowType(row)
    return (
      <View style={[{ paddingHorizontal: sidePadding }, rowType === 'header' && styles.headerRow]}>
        {rowType === 'card' && <BoardCard item={row} />}
        {rowType === 'nowLine' && <NowLine />}
        {rowType === 'header' && (
          <GroupHeader
            group={row.group}
            isCollapsed={row.isCollapsed}
            onPress={() => toggleGroup(row.group, target === 'StickyHeader')}
          />
        )}
      </View>
    )
  }

  // On a phone, FlashList 2.0 misplaces sticky headers and scroll targets unless it is at the top of its parent.
  return (
    <View style={styles.frame}>
      <FlashList
        ref={listRef}
        testID="board-list"
        data={rows}
        keyExtractor={getRowId}
        getItemType={getRowType}
        renderItem={renderRow}
        stickyHeaderIndices={headerIndexes}
        ListHeaderComponent={<View style={styles.listHeader}>{header}</View>}
        ListFooterComponent={footer}
        contentContainerStyle={{ paddingBottom: bottomPadding }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={CONTENT_POSITION}
        onLoad={() => setScrollTarget({ rowId: NOW_LINE_ROW.id, viewPosition: NOW_LINE_VIEW_POSITION })}
        onViewableItemsChanged={onVisibleGroupsChange && reportVisibleGroups}
      />
    </View>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    frame: { flex: 1 },
    // With no gap above the first header, FlashList draws its sticky copy over it before any scrolling.
    listHeader: { paddingBottom: 1 },
    headerRow: { backgroundColor: palette.background },
  })
