// Text cleanup and comparison for cell values.

/** Composes accents, normalizes line breaks and spaces, and removes control characters. */
export function cleanCell(text) {
  return text
    .normalize('NFC')
    .replace(/\r\n?|\v/g, '\n')
    .replace(/[^\P{Cc}\n\t]|[\u200b\ufeff]/gu, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
}

export function joinLines(text) {
  return text.replace(/\s+/g, ' ')
}

/** Returns a key that is equal for texts that differ only in case, spacing, Latin accents or typographic marks. */
export function getComparisonKey(text) {
  return joinLines(text.normalize('NFKD'))
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[‐-―−]/g, '-')
    .toLowerCase()
    .trim()
}

/** Returns the trimmed, non-empty parts of `text` between matches of `separator`. */
export function splitList(text, separator) {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean)
}

export function formatCount(count, noun) {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`
}
