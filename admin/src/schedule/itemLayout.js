// The columns of a production schedule.
import { parseDayLabel } from './dayLabels.js'

const listHeaders = (text) => text.split(', ')

export const ITEM_NUMBER_HEADERS = listHeaders(
  'Item number, Number, #, No, Nr, Item #, Item no, Item ID, ID, Task number, Task #, Task ID, Cue number, Cue #, Ref',
)

/** A Description column serves as the title, and a Day column as the date, when the sheet has no other. */
export const ITEM_LAYOUT = {
  requiredFields: ['title'],
  typicalFields: ['start'],
  isCombinableSheet: (name) => parseDayLabel(name) !== null,
  headersByField: {
    number: ITEM_NUMBER_HEADERS,
    title: listHeaders(
      'Title, Task, Activity, Item, Task name, Item name, Activity name, Session title, Tasks, Activities, Action, ' +
        'What, Agenda item, Agenda, Segment, Session, Topic, Subject, Summary, Cue, Task description, Event, ' +
        'Event name, Program, Programme, Name, Description, Details',
    ),
    description: listHeaders('Description, Task description, Details, Notes, Note, Comments, Remarks, Instructions'),
    location: listHeaders('Location, Room, Area, Where, Space, Place, Zone, Stage, Hall, Venue'),
    date: listHeaders('Date, Start date, Day, Weekday, Day number, Day #'),
    day: listHeaders('Day, Weekday, Day number, Day #'),
    start: listHeaders(
      'Start, Start time, Time start, Starts, Starts at, Begin, Begins, Time, Times, Timeslot, Date/Time, ' +
        'Date and time, From, When, Call time',
    ),
    end: listHeaders('End, End time, Time end, Ends, Ends at, Finish, Finish time, Time finish, Stop, Until, To'),
    'end-date': listHeaders('End date, Finish date'),
    duration: listHeaders(
      'Duration, Dur, Length, Run time, Duration min, Duration minutes, Duration hours, Minutes, Mins, Min, Hours',
    ),
    assignees: listHeaders('Assignees, Assignee, Assigned to, Assigned, Owner, Owners, Responsible, Who, Lead, Crew'),
    tags: listHeaders('Tags, Tag, Labels, Category, Categories, Department, Dept, Type'),
    checklist: listHeaders('Checklist, Subtasks, Steps'),
  },
}
