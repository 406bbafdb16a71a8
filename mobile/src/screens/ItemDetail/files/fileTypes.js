// How a file's media type is shown and opened.
// Drawings such as image/vnd.dwg are images by type, but only another app can show them.
const VIEWABLE_IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/gif', 'image/webp', 'image/heic', 'image/heif']

const TILES = [
  { typePattern: /spreadsheet|excel|csv/, icon: 'grid', tone: 'success' },
  { typePattern: /pdf|word|^text\//, icon: 'file-text', tone: 'info' },
  { typePattern: /^image\//, icon: 'image', tone: 'info' },
  { typePattern: /^video\//, icon: 'film', tone: 'todo' },
  { typePattern: /^audio\//, icon: 'music', tone: 'todo' },
]
const DEFAULT_TILE = { icon: 'file', tone: 'todo' }

export function isViewableImage(file) {
  return VIEWABLE_IMAGE_TYPES.includes(file.mimeType)
}

/** Returns the `{ icon, tone }` for a file without a thumbnail. */
export function getFileTile(file) {
  const { icon, tone } = TILES.find(({ typePattern }) => typePattern.test(file.mimeType)) ?? DEFAULT_TILE
  return { icon, tone }
}
