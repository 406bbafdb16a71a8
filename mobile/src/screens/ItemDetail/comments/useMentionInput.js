// Connects a text input and a list of suggestions to a mention draft.
import { useMemo, useRef, useState } from 'react'
import { useSelector } from 'react-redux'
import { selectMembers } from '../../../store/storedSelectors.js'
import {
  addChoice,
  changeDraftText,
  getSuggestions,
  insertMention,
  resolveMentions,
} from '../../../utils/mentionDraft.js'
import { createNameIndex } from '../../../utils/mentions.js'
import { useItemContext } from '../ItemContext.js'

/**
 * Returns `inputProps` for the text input, `suggestionProps` for MentionSuggestions, and `submitDraft`, which calls
 * `onSubmit({ mentionIds, unavailableNames })` once the user has said whom each shared name means.
 */
export function useMentionInput({ draft, onChange, onSubmit }) {
  const { item, member: currentMember } = useItemContext()
  const members = useSelector((state) => selectMembers(state, item.eventId))
  const nameIndex = useMemo(() => createNameIndex(members), [members])
  const inputRef = useRef(null)
  const [cursorIndex, setCursorIndex] = useState(draft.text.length)
  // Set only from an insertion until the next input event: a selection that is always controlled jumps on Android.
  const [requestedSelection, setRequestedSelection] = useState(undefined)
  const [ambiguousMention, setAmbiguousMention] = useState(null)
  const suggestions = getSuggestions(draft, cursorIndex, nameIndex, item)

  function changeText(text) {
    setAmbiguousMention(null)
    setRequestedSelection(undefined)
    onChange(changeDraftText(draft, text, cursorIndex))
  }

  function trackCursor({ nativeEvent }) {
    setRequestedSelection(undefined)
    setCursorIndex(nativeEvent.selection.start)
  }

  function completeMention(member) {
    const insertion = insertMention(draft, suggestions, member)
    inputRef.current.focus()
    onChange(insertion.draft)
    setCursorIndex(insertion.cursorIndex)
    setRequestedSelection({ start: insertion.cursorIndex, end: insertion.cursorIndex })
  }

  function submitOrAsk(submittedDraft) {
    const resolution = resolveMentions(submittedDraft, nameIndex, item)
    setAmbiguousMention(resolution.ambiguousMention)
    if (!resolution.ambiguousMention) onSubmit(resolution)
  }

  function resolveAmbiguity(member) {
    const resolvedDraft = addChoice(draft, ambiguousMention, member)
    onChange(resolvedDraft)
    submitOrAsk(resolvedDraft)
  }

  const suggestedTeammates = suggestions?.members.filter((member) => member.userId !== currentMember.userId) ?? []
  return {
    inputProps: {
      ref: inputRef,
      value: draft.text,
      selection: requestedSelection,
      onChangeText: changeText,
      onSelectionChange: trackCursor,
    },
    suggestionProps: ambiguousMention
      ? { isNameShared: true, members: ambiguousMention.members, onSelect: resolveAmbiguity }
      : { members: suggestedTeammates, onSelect: completeMention },
    submitDraft: () => submitOrAsk(draft),
  }
}
