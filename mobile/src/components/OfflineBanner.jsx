// Says that the user's events and notifications come from the phone, while the server is unreachable.
import { useSelector } from 'react-redux'
import { selectAccountConnection } from '../store/storedSelectors.js'
import Banner from './Banner.jsx'

export default function OfflineBanner({ style }) {
  const isOffline = useSelector(selectAccountConnection) === 'offline'
  return isOffline && <Banner icon="wifi-off" message="Offline – showing saved data" style={style} />
}
