// Says that what is on screen comes from the phone, while the server is unreachable.
import { useSelector } from 'react-redux'
import { OFFLINE_MESSAGE } from '../constants/connection.js'
import { selectAccountConnection, selectBoardConnection } from '../store/storedSelectors.js'
import Banner from './Banner.jsx'

/** Follows the board of `eventId` when given, otherwise the user's events and notifications. */
export default function OfflineBanner({ eventId, style }) {
  const connection = useSelector((state) =>
    eventId ? selectBoardConnection(state, eventId) : selectAccountConnection(state),
  )

  return connection === 'offline' && <Banner icon="wifi-off" message={OFFLINE_MESSAGE} style={style} />
}
