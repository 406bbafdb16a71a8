// The scenes of the sample photos. Each takes the colors of `renderPhoto` and returns its layers, back to front.
import { drawEach, drawEllipse, drawLine, drawRect, drawShape, drawTruss } from './svg.js'

const BLACK = '#080a14'
const CHARCOAL = '#1c2030'
const STEEL = '#aab3c5'
const WHITE = '#f4f1ea'
const AMBER = '#ffd98a'

/** Draws the event's artwork: a four-pointed star above two waves. */
function drawScreen(x, y, width, height) {
  const star = drawShape('M0 -1Q0 0 1 0Q0 0 0 1Q0 0 -1 0Q0 0 0 -1', '#ffffffee')
  const waves = drawShape('M0 .8Q.3 .55 .55 .8T1 .7V1H0zM0 .65Q.3 1 .6 .82T1 .9V1H0z', '#ffffff40')
  return [
    drawRect(x, y, width, height, 'url(#screen)', 3),
    `<g transform="translate(${x} ${y}) scale(${width} ${height})">${waves}</g>`,
    `<g transform="translate(${x + width / 2} ${y + height * 0.4}) scale(${height / 4})">${star}</g>`,
  ].join('')
}

function drawRoadCase(x, y, width, height, color) {
  return [
    drawEach(2, (index) => drawEllipse(x + 18 + index * (width - 36), y + height + 6, 9, 9, BLACK)),
    drawRect(x, y, width, height, STEEL, 7),
    drawRect(x + 5, y + 5, width - 10, height * 0.25, color, 3),
    drawRect(x + 5, y + 10 + height * 0.25, width - 10, height * 0.75 - 15, color, 3),
    drawRect(x + width / 2 - 20, y + height * 0.55, 40, 18, WHITE, 2),
  ].join('')
}

function drawPlant(x, y) {
  const drawLeaf = (index) =>
    `<g transform="rotate(${index * 22 - 44} ${x} ${y})">${drawEllipse(x, y - 62, 13, 62, '#2f7d5b')}</g>`
  return drawEach(5, drawLeaf) + drawShape(`M${x - 30} ${y - 8}h60l-9 70h-42z`, WHITE)
}

function drawStage(colors) {
  const drawFixture = (index) => {
    const x = 150 + index * 100
    const targetX = x + (index % 2 ? 45 : -45)
    return [
      drawShape(`M${x - 7} 120h14L${targetX + 75} 470h-150z`, `url(#${index % 2 ? 'beam' : 'accentBeam'})`),
      drawRect(x - 13, 90, 26, 32, CHARCOAL, 7),
      drawEllipse(x, 121, 36, 36, 'url(#glow)'),
      drawEllipse(x, 121, 10, 6, WHITE),
    ].join('')
  }
  return [
    drawEach(20, (index) => drawRect(index * 40, 0, 16, 440, '#00000030')),
    drawEllipse(400, 290, 420, 260, 'url(#glow)'),
    drawScreen(210, 180, 380, 214),
    drawShape('M110 430h580l90 60H20z', colors.dark),
    drawRect(0, 490, 800, 110, BLACK),
    drawRect(20, 488, 760, 4, colors.light),
    drawTruss(10, 60, 26, 30, STEEL),
    drawEach(6, drawFixture),
    drawEach(14, (index) => drawRect(index % 2 ? 706 : 40, 110 + Math.floor(index / 2) * 25, 54, 22, BLACK, 3)),
    drawShape('M560 385h52l-10 75h-32z', BLACK),
  ]
}

function drawRigging(colors) {
  const drawMotor = (index) => {
    const x = 220 + index * 360
    return [
      drawLine(`M${x - 120} 50L${x} 150L${x + 120} 50M${x} 150V330l-45 60m45 -60l45 60`, STEEL, 5),
      drawEllipse(x, 150, 11, 11, AMBER),
      drawRect(x - 55, 235, 110, 66, BLACK, 18),
      drawRect(x - 22, 252, 44, 30, colors.accent, 4),
      drawRect(x + 48, 280, 34, 74, CHARCOAL, 12),
    ].join('')
  }
  return [
    drawEllipse(400, 420, 560, 380, 'url(#glow)'),
    drawTruss(-40, 130, 22, 40, '#ffffff18'),
    drawRect(0, 16, 800, 40, CHARCOAL),
    drawEach(2, drawMotor),
    drawTruss(-65, 370, 10, 90, '#5d667c'),
    drawTruss(-50, 392, 9, 100, '#dde3ee'),
  ]
}

function drawDock(colors) {
  return [
    drawRect(0, 420, 800, 180, '#3a4052'),
    drawRect(180, 70, 440, 360, '#d5d9e2', 8),
    drawRect(202, 110, 396, 320, '#6d5c42'),
    drawRect(290, 170, 220, 190, '#3d3426'),
    drawShape('M290 360h220l88 70H202z', '#a58d63'),
    drawEllipse(400, 150, 190, 110, 'url(#lamp)'),
    drawEach(5, (index) => drawEllipse(320 + index * 40, 90, 7, 5, '#f0653c')),
    drawShape('M260 430h280l80 170H180z', '#7c8599'),
    drawLine('M260 430L180 600M540 430l80 170', '#f5c542', 9),
    drawRoadCase(335, 300, 130, 96, CHARCOAL),
    drawRoadCase(40, 420, 210, 130, colors.medium),
    drawRoadCase(65, 315, 160, 92, CHARCOAL),
    drawRoadCase(560, 345, 170, 215, colors.medium),
  ]
}

function drawSeating(colors) {
  const drawRow = (rowIndex) => {
    const size = 22 + rowIndex * 11
    const y = 335 + rowIndex * rowIndex * 5 + rowIndex * 16
    return drawEach(28, (index) => {
      const x = 400 + (index % 2 ? 1 : -1) * size * (1.5 + Math.floor(index / 2) * 1.15) - size / 2
      const legs = drawLine(`M${x + 4} ${y}v${size * 1.5}m${size - 8} 0V${y}`, STEEL, size / 16)
      return (
        legs + drawRect(x, y - 2, size, size, colors.light, size / 5) + drawRect(x, y, size, size, CHARCOAL, size / 5)
      )
    })
  }
  return [
    drawEllipse(400, 190, 460, 280, 'url(#glow)'),
    drawScreen(220, 70, 360, 202),
    drawRect(0, 330, 800, 270, colors.dark),
    drawRect(150, 305, 500, 26, BLACK),
    drawShape('M385 331h30l60 269H325z', colors.medium),
    drawEach(6, drawRow),
  ]
}

function drawConsole(colors) {
  const drawChannel = (index) => {
    const x = 90 + index * 41
    return [
      drawEllipse(x, 375, 8, 8, STEEL),
      drawRect(x - 12, 398, 24, 13, index % 4 ? colors.light : colors.accent, 3),
      drawRect(x - 2, 430, 4, 125, BLACK),
      drawRect(x - 11, 475 + Math.sin(index * 1.3) * 35, 22, 30, WHITE, 4),
    ].join('')
  }
  const drawMeter = (index) => {
    const height = 75 + Math.sin(index * 0.9) * 40
    return drawRect(134 + index * 20, 310 - height, 13, height, colors.light, 2)
  }
  return [
    drawEach(5, (index) => drawShape(`M${75 + index * 160} 0h10l90 330h-190z`, 'url(#beam)')),
    drawEach(2, (index) => drawRect(115 + index * 295, 150, 275, 185, BLACK, 10)),
    drawEach(12, drawMeter),
    drawScreen(422, 162, 251, 156),
    drawShape('M70 340h660l70 260H0z', CHARCOAL),
    drawEach(16, drawChannel),
  ]
}

function drawFoyer(colors) {
  const drawCounter = (index) => {
    const x = 115 + index * 200
    return [
      drawLine(`M${x + 40} 0v60m90 0V0`, STEEL, 2),
      drawScreen(x + 25, 60, 120, 190),
      drawEllipse(x + 85, 502, 105, 12, '#00000022'),
      drawRect(x + 55, 322, 60, 42, CHARCOAL, 4),
      drawRect(x, 370, 170, 130, '#ffffff', 4),
      drawRect(x - 6, 362, 182, 13, '#b98b58', 3),
      drawRect(x + 20, 402, 130, 62, colors.medium, 6),
      drawTruss(x + 45, 423, 4, 20, '#ffffff'),
    ].join('')
  }
  return [
    drawRect(0, 0, 800, 450, '#e9e6df'),
    drawEach(6, (index) => drawRect(14 + index * 131, 20, 117, 300, '#cfe3ee')),
    drawRect(0, 450, 800, 150, '#c4bcae'),
    drawEach(3, drawCounter),
    drawPlant(50, 460),
    drawPlant(750, 460),
  ]
}

function drawTerrace(colors) {
  const drawTable = (x, y, radius) =>
    drawShape(`M${x - radius} ${y}v${radius * 0.6}q${radius} ${radius / 2} ${radius * 2} 0V${y}z`, '#cfc8bd') +
    drawEllipse(x, y, radius, radius / 4, WHITE) +
    drawEllipse(x, y - 12, radius / 2, radius / 2, 'url(#lamp)') +
    drawRect(x - 6, y - 22, 12, 24, '#f0a04b', 3)
  const drawBulb = (index) => {
    const fraction = (index + 0.5) / 11
    const [x, y] = [fraction * 800, 68 + 480 * fraction * (1 - fraction)]
    return drawEllipse(x, y, 34, 34, 'url(#lamp)') + drawEllipse(x, y, 6, 8, WHITE)
  }
  return [
    drawRect(0, 0, 800, 400, 'url(#sky)'),
    drawEach(14, (index) => drawRect(index * 58, 290 + Math.sin(index * 2.3) * 45, 52, 160, colors.dark)),
    drawRect(0, 385, 800, 215, '#43362f'),
    drawLine('M0 60Q400 300 800 60', BLACK, 2),
    drawEach(11, drawBulb),
    drawEach(3, (index) => drawTable(140 + index * 260, 405, 66)),
    drawEach(2, (index) => drawTable(250 + index * 300, 490, 108)),
  ]
}

function drawLounge(colors) {
  return [
    drawRect(0, 0, 800, 470, '#d9d2c5'),
    drawRect(0, 470, 800, 130, '#8a6a4b'),
    drawEllipse(400, 545, 320, 42, '#e9e4d8'),
    drawRect(272, 92, 256, 151, BLACK, 6),
    drawScreen(280, 100, 240, 135),
    drawEllipse(100, 230, 150, 150, 'url(#lamp)'),
    drawLine('M100 250v245m-30 0h60', CHARCOAL, 6),
    drawShape('M72 190h56l18 68H54z', WHITE),
    drawRect(175, 370, 450, 120, colors.dark, 22),
    drawEach(3, (index) => drawRect(208 + index * 129, 310, 126, 105, colors.medium, 18)),
    drawEach(3, (index) => drawRect(208 + index * 129, 418, 126, 44, colors.medium, 12)),
    drawLine('M325 555l14 -50h122l14 50', CHARCOAL, 6),
    drawEllipse(400, 503, 105, 14, '#b98b58'),
    drawPlant(710, 435),
  ]
}

export const SCENES = {
  stage: drawStage,
  truss: drawRigging,
  dock: drawDock,
  seating: drawSeating,
  console: drawConsole,
  foyer: drawFoyer,
  terrace: drawTerrace,
  lounge: drawLounge,
}
