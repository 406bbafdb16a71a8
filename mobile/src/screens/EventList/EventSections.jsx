// The list of events by phase, or the message that there are none.
import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'
import Button from '../../components/Button.jsx'
import EmptyView from '../../components/EmptyView.jsx'
import SectionedList from '../../components/SectionedList.jsx'
import { useNow } from '../../hooks/useNow.js'
import { selectEvents } from '../../store/storedSelectors.js'
import { groupEventsByPhase } from '../../utils/eventSections.js'
import EventCard from './EventCard.jsx'
import OngoingEventCard from './OngoingEventCard.jsx'
import PushPromptCard from './PushPromptCard.jsx'
import { usePushPrompt } from './usePushPrompt.js'

export default function EventSections() {
  const navigation = useNavigation()
  const events = useSelector(selectEvents)
  const nowMs = useNow()
  const pushPrompt = usePushPrompt()

  if (events.length === 0) {
    return (
      <EmptyView
        icon="calendar"
        title="You have not been added to any event yet."
        message="An event appears here as soon as your organizer adds you."
      >
        {pushPrompt.isVisible && (
          <Button label="Notify me when I’m added" icon="bell" onPress={pushPrompt.acceptPrompt} />
        )}
      </EmptyView>
    )
  }

  const { ongoing, upcoming, past } = groupEventsByPhase(events, nowMs)
  const sections = [
    { key: 'ongoing', title: 'Happening now', records: ongoing },
    { key: 'pushPrompt', records: pushPrompt.isVisible ? [{ id: 'card' }] : [] },
    { key: 'upcoming', title: 'Upcoming', records: upcoming },
    { key: 'past', title: 'Past', records: past },
  ]

  function renderRecord(event, sectionKey) {
    if (sectionKey === 'pushPrompt')
      return <PushPromptCard onAccept={pushPrompt.acceptPrompt} onDismiss={pushPrompt.dismissPrompt} />

    const openBoard = () => navigation.navigate('Board', { eventId: event.id })
    if (sectionKey === 'ongoing') return <OngoingEventCard event={event} nowMs={nowMs} onPress={openBoard} />
    return <EventCard event={event} nowMs={nowMs} isPast={sectionKey === 'past'} onPress={openBoard} />
  }

  return <SectionedList sections={sections} renderRecord={renderRecord} />
}
