// Finds a day among other words, as in headings and sheet names.
import { splitList } from '../sheets/text.js'
import { MONTH_NAME_SOURCE, parseDay } from './parseDay.js'

const MAX_LABEL_WORD_COUNT = 16
const SEGMENT_SEPARATOR = / - |[–—:|·()\n]/
const DATE_RANGE_PATTERN = /(?<!day )\b\d\d?(st|nd|rd|th)? ([-–&]|to) \d\d?(?![\d:])/i
const DATE_LIKE_PATTERN = new RegExp(
  String.raw`^\d+[./-]\d+[./-]\d+$|\d\w{0,2} ${MONTH_NAME_SOURCE}\b|\b${MONTH_NAME_SOURCE} \d`,
  'i',
)

/** Among other words, these are more often part of a name than a day: "Halls 1-2", "Sun deck". */
const INDISTINCT_DAY_PATTERN = /^\W*(sun|\d+\W+\d+)\W*$/i

export function splitSegments(text) {
  return splitList(text, SEGMENT_SEPARATOR)
}

/** Returns the day in a label that sets one day off from other words: "Saturday – Show", but not "Friday party". */
export function parseDayLabel(text) {
  const daySegments = splitSegments(text).filter((segment) => /\d/.test(segment) || parseDay(segment))
  return parseDay(text) ?? parseDay(daySegments.join(' - '))
}

/** Returns the `day` named by the longest run of `words`, and the `otherWords`; or null. */
function findLongestDay(words) {
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    for (let startIndex = 0; startIndex + wordCount <= words.length; startIndex++) {
      const candidate = words.slice(startIndex, startIndex + wordCount).join(' ')
      const day = !INDISTINCT_DAY_PATTERN.test(candidate) && parseDay(candidate)
      if (day) return { day, otherWords: words.toSpliced(startIndex, wordCount) }
    }
  }
  return null
}

/** Returns the day in a text such as "SATURDAY 17 APRIL LOAD-OUT", or null when it names none or several. */
export function findDayInText(text) {
  const words = splitList(text, /\s+/)
  if (words.length > MAX_LABEL_WORD_COUNT || DATE_RANGE_PATTERN.test(text)) return null

  const match = findLongestDay(words)
  return parseDayLabel(text) ?? (match && !findLongestDay(match.otherWords) ? match.day : null)
}

/** Returns whether `text` looks as if it were meant to name a day. */
export function resemblesDay(text) {
  return DATE_LIKE_PATTERN.test(text) || splitList(text, /[^a-z]+/i).some(parseDay)
}
