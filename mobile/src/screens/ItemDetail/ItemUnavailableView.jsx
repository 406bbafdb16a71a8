// Item Detail while the item is loading, not saved, deleted or no longer readable.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import Button from '../../components/Button.jsx'
import Card from '../../components/Card.jsx'
import LoadStateView from '../../components/LoadStateView.jsx'
import ScreenHeader from '../../components/ScreenHeader.jsx'
import SectionHeading from '../../components/SectionHeading.jsx'
import UnsentText from '../../components/UnsentText.jsx'
import { spacing } from '../../constants/theme.js'
import { selectDraft } from '../../store/draftsSlice.js'
import { selectCurrentMember } from '../../store/storedSelectors.js'
import { getNewCommentDraftKey } from './comments/commentDrafts.js'

export default function ItemUnavailableView({ eventId, itemId, loadState }) {
  const navigation = useNavigation()
  const isMember = useSelector((state) => Boolean(selectCurrentMember(state, eventId)))
  const commentDraft = useSelector((state) => selectDraft(state, getNewCommentDraftKey(itemId)))
  const isPermanent = loadState === 'noAccess' || loadState === 'deleted'
  const exitButtonProps = isMember
    ? { label: 'Back to the board', onPress: () => navigation.popTo('Board', { eventId }) }
    : { label: 'Back to your events', onPress: () => navigation.popToTop() }

  return (
    <>
      <ScreenHeader />
      <LoadStateView loadState={loadState}>
        {isPermanent && commentDraft && (
          <Card style={styles.draft}>
            <SectionHeading title="Your unsent comment" />
            <UnsentText text={commentDraft.text} />
          </Card>
        )}
        {isPermanent && <Button {...exitButtonProps} />}
      </LoadStateView>
    </>
  )
}

const styles = StyleSheet.create({
  draft: { gap: spacing.sm },
})
