// The sample attachments.
import { renderFloorPlan } from './renderFloorPlan.js'
import { renderPdf } from './renderPdf.js'
import { renderPhoto } from './renderPhoto.js'

const POINT_LOADS_POUNDS = [620, 840, 910, 905, 835, 615]

const RIGGING_PLOT = {
  title: 'Rigging plot, revision 4',
  subtitle: 'Northlight Summit · Hall A · Apex Rigging',
  sections: {
    'Downstage truss': ['80 ft of 12 in box truss on six 1-ton motors.', 'Trim is 24 ft to the bottom chord.'],
    'Point loads': POINT_LOADS_POUNDS.map((pounds, index) => `Point ${index + 1}: ${pounds} lb`),
    'Venue rules': ['The venue signs off every bridle.', 'Steel safeties go on before the truss leaves the deck.'],
  },
}

const MOTOR_CERTIFICATES = {
  title: 'Motor certificates',
  subtitle: 'Apex Rigging · Annual inspection',
  sections: {
    '1-ton chain motors': [4411, 4412, 4415, 4418, 4420, 4423].map((serial) => `AR-${serial}: tested at 125%, passed`),
  },
}

const KEYNOTE_RIDER = {
  title: 'Keynote technical rider',
  subtitle: 'Northlight Summit · Dr. Amara Lindqvist',
  sections: {
    Audio: ['Two headset microphones, both fitted and live.', 'One handheld backup on the lectern shelf.'],
    Video: ['Slides are 16:9 and run from front of house.', 'Two confidence monitors: current slide and notes.'],
    Stage: ['Lectern stage left, with still water.', 'Countdown clock visible from center stage.'],
    'Green room': ['A quiet room from one hour before the session.', 'Green tea, fruit and a full-length mirror.'],
  },
}

export const ATTACHMENT_RENDERERS = {
  'Rigging plot v4.pdf': () => renderPdf(RIGGING_PLOT),
  'Motor certificates.pdf': () => renderPdf(MOTOR_CERTIFICATES),
  'Keynote rider.pdf': () => renderPdf(KEYNOTE_RIDER),
  'Hall A floor plan.png': renderFloorPlan,
  'Point 3 bridle.png': () => renderPhoto('truss', 262),
}
