// The columns of a production schedule.
import { isDayLabel } from './headings.js'

const listHeaders = (text) => text.split(', ')

export const ITEM_NUMBER_HEADERS = listHeaders(
  'Item number, Number, #, No, Nr, Item #, Item no, Item ID, ID, Task number, Task #, Task ID, Cue number, Cue #, Ref',
)

/** A description column serves as the title when the sheet has no other. */
export const ITEM_LAYOUT = {
  requiredFields: ['title'],
  isCombinableSheet: isDayLabel,
  headersByField: {
    number: ITEM_NUMBER_HEADERS,
    title: listHeaders(
      'Title, Task, Activity, Item, Task name, Item name, Activity name, Session title, Tasks, Activities, Action, ' +
        'What, Agenda item, Segment, Session, Subject, Cue, Task description, Description, Event, Name, Details',
    ),
    description: listHeaders('Description, Task description, Details, Notes, Note, Comments, Remarks, Instructions'),
    location: listHeaders('Location, Room, Area, Where, Space, Place, Zone, Stage, Hall, Venue, Room/Area'),
    date: listHeaders('Date, Start date, Day/Date, Day, Weekday, Day number, Day #'),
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
