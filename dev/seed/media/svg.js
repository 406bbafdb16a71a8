// SVG building blocks, and rendering to PNG.
import { renderAsync } from '@resvg/resvg-js'
import { LIMITS } from '@rigday/domain'

/** Returns the concatenated results of `drawElement(index)` for `count` indexes. */
export function drawEach(count, drawElement) {
  return Array.from({ length: count }, (_, index) => drawElement(index)).join('')
}

export function drawRect(x, y, width, height, fill, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`
}

export function drawEllipse(x, y, radiusX, radiusY, fill) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`
}

export function drawShape(path, fill) {
  return `<path d="${path}" fill="${fill}"/>`
}

export function drawLine(path, color, width) {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linejoin="round"/>`
}

/** Draws a horizontal truss of `bayCount` square bays, each `size` wide. */
export function drawTruss(x, y, bayCount, size, color) {
  const diagonals = drawEach(bayCount, (index) => `l${size} ${index % 2 ? -size : size}`)
  const chords = `M${x} ${y}h${bayCount * size}M${x} ${y + size}h${bayCount * size}`
  return drawLine(`M${x} ${y}${diagonals}`, color, size / 12) + drawLine(chords, color, size / 6)
}

/** Renders `content`, drawn on an 800 by 600 canvas, and returns the fields of an image file with its thumbnail. */
export async function renderImage(content, { widthPixels, hasText = false }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 600">${content}</svg>`
  const [body, thumbnailBody] = await Promise.all(
    [widthPixels, LIMITS.thumbnailEdgePixels].map(async (value) => {
      const image = await renderAsync(svg, { fitTo: { mode: 'width', value }, font: { loadSystemFonts: hasText } })
      return image.asPng()
    }),
  )
  return { mimeType: 'image/png', body, thumbnailBody }
}
