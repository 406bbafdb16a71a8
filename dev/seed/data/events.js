// The sample events: one live, one upcoming, one empty and one past. Day offsets count from today.
import { SUMMIT_COMPLETIONS } from './summitCompletions.js'
import { SUMMIT_DETAILS } from './summitDetails.js'
import { SUMMIT_DAYS, SUMMIT_UNSCHEDULED_ROWS } from './summitSchedule.js'

const SUMMIT = {
  fields: { id: 'northlight', name: 'Northlight Summit', venue: 'Lakeside Convention Center', status: 'live' },
  plannedDayOffset: -21,
  firstDayOffset: 0,
  userIdsByRole: {
    producer: ['maya'],
    crew_lead: ['diego', 'priya'],
    vendor: ['dana', 'ming'],
    team: ['theo', 'jordan', 'jose', 'sam'],
  },
  locationNames: ['Hall A', 'Hall B', 'Foyer', 'Terrace', 'Green room', 'Loading dock'],
  days: SUMMIT_DAYS,
  unscheduledRows: SUMMIT_UNSCHEDULED_ROWS,
  detailsByItemNumber: { ...SUMMIT_DETAILS, ...SUMMIT_COMPLETIONS },
}

const GALA = {
  fields: { id: 'harbor', name: 'Harbor Lights Gala', venue: 'The Foundry', requirePhotoOnComplete: false },
  plannedDayOffset: -7,
  firstDayOffset: 11,
  userIdsByRole: { producer: ['priya'], crew_lead: ['maya', 'diego'], vendor: ['dana'], team: ['theo'] },
  locationNames: ['Ballroom', 'Courtyard'],
  days: [
    [
      ['1', 'Lay the dance floor', 'Ballroom', '10:00', '12:00', ['theo', 'diego'], ['stage']],
      ['2', 'Set 36 dinner tables', 'Ballroom', '12:00', '14:00', ['dana'], ['furniture']],
      ['3', 'Uplight the courtyard', 'Courtyard', '13:00', '15:00', ['maya', 'theo'], ['lighting']],
      ['4', 'Sound check with the band', 'Ballroom', '15:00', '16:30', ['maya'], ['audio']],
      ['5', 'Open ballroom doors', 'Ballroom', '18:15', '18:30', ['priya'], ['show']],
      ['6', 'Reset lectern for the auction', 'Ballroom', '20:00', '20:15', ['maya'], ['stage']],
    ],
  ],
  detailsByItemNumber: { 4: { checklist: ['Drums and bass', 'Horns', 'Vocals and monitors'] } },
}

const FESTIVAL = {
  fields: { id: 'fieldnotes', name: 'Fieldnotes Festival', venue: 'Alder Park' },
  plannedDayOffset: -12,
  firstDayOffset: 38,
  userIdsByRole: { producer: ['maya'], crew_lead: ['diego'] },
  locationNames: ['Meadow stage', 'Main gate'],
  days: [[], [], []],
}

const LAUNCH = {
  fields: { id: 'winter', name: 'Winter Product Launch', venue: 'Studio Nine', status: 'closed' },
  plannedDayOffset: -50,
  firstDayOffset: -33,
  userIdsByRole: { producer: ['maya'], crew_lead: ['diego'], team: ['theo', 'jordan'] },
  locationNames: ['Studio', 'Lobby'],
  days: [
    [
      ['1', 'Build the reveal stage', 'Studio', '08:00', '11:00', ['diego', 'theo'], ['stage']],
      ['2', 'Set up press check-in', 'Lobby', '12:00', '13:00', ['maya'], ['registration']],
      ['3', 'Run the live stream', 'Studio', '15:00', '16:00', ['jordan'], ['video']],
      ['4', 'Strike and load out', 'Studio', '17:00', '20:00', ['theo', 'diego'], ['strike']],
    ],
  ],
  detailsByItemNumber: {
    1: { photo: ['stage', 205] },
    2: { photo: ['foyer', 205] },
    3: { photo: ['console', 200] },
    4: { photo: ['dock', 210] },
  },
}

export const EVENTS = [SUMMIT, GALA, FESTIVAL, LAUNCH]
