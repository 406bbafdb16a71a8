// The scrolling of a list whose newest record is last.
import { useRef } from 'react'

const POSITION_KEEPING = { autoscrollToBottomThreshold: 0.2 }

/** Returns RecordList props that open the list at its end and follow new records while it is there. */
export function useTimelineList() {
  const listRef = useRef(null)
  const scrollToNewest = () => listRef.current?.scrollToEnd({ animated: false })

  return {
    listProps: { ref: listRef, maintainVisibleContentPosition: POSITION_KEEPING, onLoad: scrollToNewest },
    scrollToNewest,
  }
}
