// Item Detail while the item is loading, not saved, deleted or no longer readable.
import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'
import Button from '../../components/Button.jsx'
import LoadStateView from '../../components/LoadStateView.jsx'
import ScreenHeader from '../../components/ScreenHeader.jsx'
import { selectCurrentMember } from '../../store/storedSelectors.js'

export default function ItemUnavailableView({ eventId, loadState }) {
  const navigation = useNavigation()
  const isMember = useSelector((state) => Boolean(selectCurrentMember(state, eventId)))
  const isPermanent = loadState === 'noAccess' || loadState === 'deleted'
  const exitButtonProps = isMember
    ? { label: 'Back to the board', onPress: () => navigation.popTo('Board', { eventId }) }
    : { label: 'Back to your events', onPress: () => navigation.popToTop() }

  return (
    <>
      <ScreenHeader />
      <LoadStateView loadState={loadState}>{isPermanent && <Button {...exitButtonProps} />}</LoadStateView>
    </>
  )
}
