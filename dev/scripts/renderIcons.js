// Renders the icons and the splash image in mobile/assets from logo.svg. Run it after changing the logo.
import { readFile, writeFile } from 'node:fs/promises'
import { Resvg } from '@resvg/resvg-js'
import { brandColors } from '@rigday/mobile/src/constants/theme.js'

const ASSETS_URL = new URL('../../mobile/assets/', import.meta.url)

function setViewBox(svg, viewBox) {
  return svg.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`)
}

const logo = await readFile(new URL('logo.svg', ASSETS_URL), 'utf8')
const glyph = logo.replace(/<rect[^>]*>/, '')
const whiteGlyph = glyph.replace(brandColors.logoForeground, brandColors.white)

const IMAGES = [
  // iOS rounds the corners itself.
  { name: 'icon.png', svg: glyph, widthPixels: 1024, background: brandColors.logoBackground },
  // A launcher may crop everything outside a circle of 61% of the width.
  { name: 'adaptive-icon.png', svg: setViewBox(glyph, '-20 -20 104 104'), widthPixels: 1024 },
  { name: 'notification-icon.png', svg: setViewBox(whiteGlyph, '7 8 50 50'), widthPixels: 96 },
  { name: 'splash-icon.png', svg: logo, widthPixels: 512 },
]

for (const { name, svg, widthPixels, background } of IMAGES) {
  const image = new Resvg(svg, { background, fitTo: { mode: 'width', value: widthPixels } }).render()
  await writeFile(new URL(name, ASSETS_URL), image.asPng())
}
