// Builds items in memory for tests of the board's logic.
import { buildItemDocument } from './native/documents.js'

/** Returns a To do item with no time, location, assignee or tag, overridden by `fields`. Its id is its title. */
export function buildItem({ title = 'Item', ...fields } = {}) {
  return buildItemDocument({ id: title, title, itemNumber: null, ...fields })
}

export function getTitles(items) {
  return items.map((item) => item.title)
}
