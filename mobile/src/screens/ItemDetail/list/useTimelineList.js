// The scrolling of a list whose newest record is last.
import { useRef } from 'react'

const MAINTAIN_POSITION_OPTIONS = { autoscrollToBottomThreshold: 0.2 }

/** Returns RecordList props that open the list at its end and follow new records while it is there. */
export function useTimelineList() {
  const listRef = useRef(null)
  const scrollToNewest = () => listRef.current?.scrollToEnd({ animated: false })

  return {
    listProps: { ref: listRef, maintainVisibleContentPosition: MAINTAIN_POSITION_OPTIONS, onLoad: scrollToNewest },
    scrollToNewest,
  }
}
