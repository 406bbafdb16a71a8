// Renders the sample floor plan.
import { drawEach, drawEllipse, drawLine, drawRect, drawTruss, renderImage } from './svg.js'

const NAVY = '#0a1026'
const GREEN = '#047857'
const FONT_FAMILIES = 'Helvetica, Arial, Liberation Sans, DejaVu Sans'
const SEATS_PER_ROW = 32
const ROW_COUNT = 20

function drawLabel(x, y, text, size = 11) {
  const font = `font-family="${FONT_FAMILIES}" font-size="${size}"`
  return `<text x="${x}" y="${y}" ${font} text-anchor="middle">${text}</text>`
}

function drawSeat(index) {
  const seatIndex = index % SEATS_PER_ROW
  const aisleWidth = seatIndex < SEATS_PER_ROW / 2 ? 0 : 44
  return drawRect(124 + seatIndex * 16 + aisleWidth, 232 + Math.floor(index / SEATS_PER_ROW) * 13, 12, 8, '#a3b0c5', 2)
}

function drawRiggingPoint(index) {
  const x = 250 + index * 60
  return drawEllipse(x, 190, 9, 9, '#fcd34d') + drawLabel(x, 194, index + 1)
}

export function renderFloorPlan() {
  const layers = [
    drawRect(0, 0, 800, 600, '#ffffff'),
    drawLabel(400, 38, 'Northlight Summit · Hall A · 640 seats', 18),
    drawLine('M60 440V60h680v380m0 50v70H60v-70', NAVY, 3),
    drawEach(2, (index) => drawLabel(60 + index * 680, 469, 'EXIT')),
    drawRect(230, 80, 340, 124, '#d1fae5'),
    drawRect(290, 90, 220, 8, NAVY),
    drawLabel(400, 113, 'LED wall'),
    drawLabel(400, 162, 'Stage, 48 × 24 ft', 14),
    drawEach(2, (index) => drawTruss(220, 122 + index * 62, 30, 12, GREEN)),
    drawLabel(640, 132, 'Upstage truss'),
    drawLabel(640, 194, 'Downstage truss'),
    drawEach(6, drawRiggingPoint),
    drawEach(SEATS_PER_ROW * ROW_COUNT, drawSeat),
    drawRect(300, 506, 200, 38, '#dfeafe', 4),
    drawLabel(400, 529, 'Front of house and cameras'),
  ]
  return renderImage(layers.join(''), { widthPixels: 1600, hasText: true })
}
