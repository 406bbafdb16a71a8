// Parses the cells of an item row that do not concern time.
import { checklistTextSchema, descriptionSchema, LIMITS, tagsSchema } from '@rigday/domain'
import { uniqBy } from 'es-toolkit'
import * as v from 'valibot'
import { CellError, parseCellValue } from '../sheets/cellErrors.js'
import { getComparisonKey, joinLines, splitList } from '../sheets/text.js'

const MAX_ITEM_NUMBER_LENGTH = 16
const PLACEHOLDER_PATTERN = /^(tb[acd]|n\/a|[-–—?]+)$/i
const BULLET_PATTERN = /^(?:[•·☐☑□]\s*|[-*–]\s+|\d+[.)]\s+)?(?:\[[ x]?\]\s*)?/i

const itemNumberSchema = v.pipe(
  v.string(),
  v.maxLength(
    MAX_ITEM_NUMBER_LENGTH,
    `An item number has at most ${MAX_ITEM_NUMBER_LENGTH} characters. To ignore this column, pass --column number=.`,
  ),
)
const locationSchema = v.pipe(
  v.string(),
  v.maxLength(LIMITS.titleLength, `A location has at most ${LIMITS.titleLength} characters.`),
)
const checklistSchema = v.pipe(
  v.array(checklistTextSchema),
  v.maxLength(
    LIMITS.checklistEntriesPerItem,
    (issue) => `That is ${issue.received} entries. The limit is ${LIMITS.checklistEntriesPerItem}.`,
  ),
)

/** "#014", "14.0" and "14" are the same number, because programs add and drop zeros when they save a sheet. */
export function normalizeItemNumber(text) {
  return joinLines(text.normalize('NFKC'))
    .replace(/^#? ?(0+(?=\d))?|\.0*$/g, '')
    .toUpperCase()
}

/** Returns `[title, overflow]`, split after the last word that fits, or the last character if that word is too long. */
function splitTitle(text) {
  if (text.length <= LIMITS.titleLength) return [text, '']

  const spaceIndex = text.lastIndexOf(' ', LIMITS.titleLength)
  const splitIndex =
    spaceIndex > LIMITS.titleLength / 2
      ? spaceIndex
      : new Intl.Segmenter().segment(text).containing(LIMITS.titleLength).index
  return [text.slice(0, splitIndex).trim(), text.slice(splitIndex).trim()]
}

function parseChecklist(text) {
  const entries = splitList(text, text.includes('\n') ? '\n' : /[;|]/).map((entry) => entry.replace(BULLET_PATTERN, ''))
  return uniqBy(entries.filter(Boolean), getComparisonKey)
}

export function joinParagraphs(...paragraphs) {
  return paragraphs.filter(Boolean).join('\n\n')
}

/** A field without a column is null or empty, like a blank cell; `row.headers` tells the two apart. */
export function parseItemFields({ values }) {
  if (!values.title) throw new CellError('title', 'The row has no title.')

  const getText = (field) => (values[field] ?? '').replace(PLACEHOLDER_PATTERN, '')
  const [title, titleOverflow] = splitTitle(joinLines(values.title))
  const description = joinParagraphs(titleOverflow, values.description)
  return {
    number: parseCellValue('number', itemNumberSchema, normalizeItemNumber(getText('number'))) || null,
    title,
    description: parseCellValue(values.description ? 'description' : 'title', descriptionSchema, description),
    location: parseCellValue('location', locationSchema, joinLines(getText('location'))) || null,
    assignees: splitList(getText('assignees'), /[,;|\n]/),
    tags: parseCellValue('tags', tagsSchema, uniqBy(splitList(getText('tags'), /[,;|\n]/), getComparisonKey)),
    checklist: parseCellValue('checklist', checklistSchema, parseChecklist(getText('checklist'))),
  }
}
