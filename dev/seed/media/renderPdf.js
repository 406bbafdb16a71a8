// Renders a one-page sample document.
import { PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib'

const MARGIN = 56
const LINE_HEIGHT = 20
const NAVY = rgb(0.04, 0.06, 0.15)
const GREEN = rgb(0.02, 0.47, 0.34)
const WHITE = rgb(1, 1, 1)

/** `sections` maps each heading to its lines. Returns the `mimeType` and `body` of the file. */
export async function renderPdf({ title, subtitle, sections }) {
  const document = await PDFDocument.create()
  const boldFont = await document.embedFont(StandardFonts.HelveticaBold)
  const page = document.addPage(PageSizes.Letter)
  const { width, height } = page.getSize()

  page.drawRectangle({ x: 0, y: height - 120, width, height: 120, color: NAVY })
  page.drawText(title, { x: MARGIN, y: height - 66, size: 26, font: boldFont, color: WHITE })
  page.drawText(subtitle, { x: MARGIN, y: height - 92, size: 12, color: WHITE })

  page.moveTo(MARGIN, height - 124)
  for (const [heading, lines] of Object.entries(sections)) {
    page.moveDown(2 * LINE_HEIGHT)
    page.drawText(heading, { size: 14, font: boldFont, color: GREEN })
    for (const line of lines) {
      page.moveDown(LINE_HEIGHT)
      page.drawText(line, { size: 12, color: NAVY })
    }
  }
  return { mimeType: 'application/pdf', body: Buffer.from(await document.save()) }
}
