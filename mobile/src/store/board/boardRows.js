// Flattens groups into the rows of a list. A card's row is the item itself, so an unchanged card keeps its identity.
export const NOW_LINE_ROW = { rowType: 'nowLine', id: 'line:now' }

export function getRowType(row) {
  return row.rowType ?? 'card'
}

function getGroupRows(group, isCollapsed) {
  const headerRow = { rowType: 'header', id: group.key, group, isCollapsed }
  const cardRows = isCollapsed ? [] : group.items
  if (group.hasNowLineAbove) return [NOW_LINE_ROW, headerRow].concat(cardRows)
  if (group.nowLineIndex === undefined) return [headerRow].concat(cardRows)
  return [headerRow].concat(cardRows.slice(0, group.nowLineIndex), NOW_LINE_ROW, cardRows.slice(group.nowLineIndex))
}

/** Returns each group's header, its cards unless its key is in `collapsedKeys`, and the Now line. */
export function getBoardRows(groups, collapsedKeys = []) {
  return [].concat(...groups.map((group) => getGroupRows(group, collapsedKeys.includes(group.key))))
}

export function getHeaderIndexes(rows) {
  const headerIndexes = []
  rows.forEach((row, index) => {
    if (row.rowType === 'header') headerIndexes.push(index)
  })
  return headerIndexes
}
