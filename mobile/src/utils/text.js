// Search normalization and short phrases.
const NON_ASCII_PATTERN = /[^\s -~]/
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g

// Characters that Unicode decomposition keeps, with the spelling that people type for them.
const TYPED_SPELLINGS = {
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
}
const UNDECOMPOSED_PATTERN = new RegExp(`[${Object.keys(TYPED_SPELLINGS).join('')}]`, 'g')

/** Returns `text` in lower case, without accents or typographic punctuation. */
export function normalizeSearchText(text) {
  // `normalize` is a native call on Android, and ASCII text does not need it.
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase()
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(UNDECOMPOSED_PATTERN, (character) => TYPED_SPELLINGS[character])
}

export function getSearchTerms(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean)
}

/** Returns, for example, '1 item' or '3 items'. */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${count} ${count === 1 ? singularNoun : pluralNoun}`
}

/** Returns, for example, 'Diego, Theo and June'. */
export function formatList(phrases) {
  return phrases.length < 2 ? phrases.join('') : `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`
}

export function getFirstName(displayName) {
  return displayName.trim().split(/\s+/)[0]
}

/** Returns the first character of the first and the last word of `displayName`, in upper case. */
export function getInitials(displayName) {
  const [firstInitial = '', ...otherInitials] = displayName
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0])
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase()
}
