// Descriptions, checklists, services and history of the live event's open items, by item number.

/** A service is [name, provider, quantity, notes]. A history step is [time, userId, stepName, argument]. */
export const SUMMIT_DETAILS = {
  9: {
    description: 'The company switch is behind the north air wall. Only the house electrician may open it.',
    checklist: ['Run feeder to the distro', 'Connect ground, neutral, then phases', 'Meter every leg'],
    services: [['200 A distro with 100 ft feeder', 'Brightline Power', 1]],
    history: [
      ['09:03', 'priya', 'start'],
      ['09:20', 'priya', 'block', 'Waiting for the house electrician'],
      ['09:41', 'maya', 'comment', '@Priya Shah I called the venue. He is on his way from the east wing.'],
    ],
  },
  14: {
    description: 'Trim is 24 ft. Clear the deck before any motor runs.',
    checklist: [
      'Inspect motors and chain bags',
      'Attach steel safeties',
      'Float and level at 4 ft',
      'Dress cable picks',
      'Fly to trim and lock out',
    ],
    services: [
      ['1-ton chain motors', 'Apex Rigging', 6, 'Certificates are in Files. Controller ships in case 12.'],
      ['12 in box truss, 10 ft', 'Apex Rigging', 8],
      ['Scissor lift', 'Lakeside Convention Center', 1, 'Return it to the dock when the truss is at trim.'],
    ],
    history: [
      ['07:15', 'maya', 'assign'],
      ['07:18', 'maya', 'attach', 'Rigging plot v4.pdf'],
      ['07:19', 'maya', 'attach', 'Motor certificates.pdf'],
      ['10:02', 'diego', 'start'],
      ['10:09', 'diego', 'tick'],
      ['10:20', 'theo', 'tick'],
      ['10:30', 'diego', 'attach', 'Point 3 bridle.png'],
      ['10:31', 'diego', 'comment', '@Maya Okafor point 3 is off the plot by a foot. OK to bridle it?'],
      ['10:33', 'maya', 'comment', 'Yes, the venue signed it off.'],
      ['10:34', 'maya', 'editComment'],
    ],
  },
  17: {
    description: '20 by 8 panels, ground supported. The main and backup processors each take their own fiber.',
    checklist: [
      'Level the ground support',
      'Stack and lock the panels',
      'Run power and data',
      'Map the processors',
      'Check for dead pixels',
      'Load the keynote content',
    ],
    services: [
      ['2.6 mm LED panels', 'Lumen Video', 160, 'Eight spares are in case 31.'],
      ['LED processors', 'Lumen Video', 2],
    ],
    history: [
      ['07:25', 'maya', 'attach', 'Hall A floor plan.png'],
      ['10:12', 'organizer', 'flag'],
      ['10:22', 'jordan', 'start'],
      ['10:28', 'jordan', 'tick'],
      ['10:29', 'jordan', 'comment', '@Diego Ruiz we need the lift as soon as your truss is out.'],
    ],
  },
  22: {
    description: '20 rows of 32 with an 8 ft center aisle. Wait until the lift has left the floor.',
    checklist: ['Chalk the rows', 'Set and gang the chairs', 'Leave 8 wheelchair spaces', 'Reserve rows A and B'],
    services: [['Padded chairs, black', 'Kim Event Rentals', 640, 'Stacks of ten, on dollies.']],
    history: [
      ['07:26', 'maya', 'attach', 'Hall A floor plan.png'],
      ['09:55', 'maya', 'comment', '@Dana Kim the camera riser moved back one row. The floor plan is in Files.'],
      ['10:04', 'dana', 'comment', 'Got it. We will start from the back.'],
    ],
  },
  25: {
    description: 'Two headsets and a handheld backup for each speaker.',
    services: [['Wireless headset microphones', 'Clearwave Audio', 4]],
    history: [['07:30', 'maya', 'attach', 'Keynote rider.pdf']],
  },
  38: { history: [['10:30', 'jose', 'start']] },
  39: {
    checklist: ['Main entrance', 'Escalators', 'Hall B corridor'],
    history: [
      ['10:25', 'jose', 'start'],
      ['10:33', 'jose', 'tick'],
    ],
  },
  40: { services: [['120 in linens, navy', 'Kim Event Rentals', 30]], history: [['10:31', 'dana', 'start']] },
  41: {
    history: [
      ['10:30', 'ming', 'start'],
      ['10:32', 'ming', 'comment', "@José O'Neil could you bring case 18 in from the dock?"],
      ['10:34', 'jose', 'comment', '@李明 on its way.'],
    ],
  },
  42: { history: [['10:35', 'maya', 'start']] },
  43: {
    history: [
      ['08:35', 'jose', 'start'],
      ['08:45', 'jose', 'block', 'The print arrived torn. The reprint is on its way.'],
    ],
  },
  44: { checklist: ['Front wash', 'Lectern specials', 'Panel look', 'Check levels on camera'] },
  47: { checklist: ['Flame certificates for the drape', 'Exits and aisles clear', 'Extinguishers in place'] },
  48: { history: [['07:31', 'maya', 'attach', 'Keynote rider.pdf']] },
  53: { description: 'Five armchairs and two side tables, on the green spike marks.' },
  60: { checklist: ['Truck 1: rigging and lighting', 'Truck 2: audio and video', 'Truck 3: staging'] },
  Q1: { createdOnsite: { time: '10:05', userId: 'maya' } },
}
