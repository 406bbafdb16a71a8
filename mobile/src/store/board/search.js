// Text search over a board's items.
import { getSearchTerms, normalizeSearchText } from '../../utils/text.js'

// Items are immutable, so each version of an item is normalized once.
const searchEntriesByItem = new WeakMap()

function getSearchEntry(item) {
  if (!searchEntriesByItem.has(item)) {
    searchEntriesByItem.set(item, {
      text: normalizeSearchText(`${item.title} ${item.description ?? ''} ${item.tags.join(' ')}`),
      itemNumber: normalizeSearchText(item.itemNumber ?? ''),
    })
  }
  return searchEntriesByItem.get(item)
}

function filterByTerm(items, term) {
  const itemNumber = term.replace(/^#/, '')
  return items.filter((item) => {
    const entry = getSearchEntry(item)
    return entry.itemNumber === itemNumber || entry.text.includes(term)
  })
}

/**
 * Returns the items that match every word of `searchText`, in any order. A word matches part of the title, the
 * description or a tag, or the whole item number with or without its '#'.
 */
export function searchItems(items, searchText) {
  const terms = getSearchTerms(searchText).filter((term) => term !== '#')
  return terms.reduce(filterByTerm, items)
}

/** Normalizes the text of `items` ahead of the first search, which otherwise costs ten times as much as the next. */
export function prepareSearch(items) {
  items.forEach(getSearchEntry)
}
