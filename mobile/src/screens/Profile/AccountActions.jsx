// The last rows of Profile: Unsent changes and Sign out.
import { useNavigation } from '@react-navigation/native'
import { ActivityIndicator } from 'react-native'
import { useSelector } from 'react-redux'
import AppText from '../../components/AppText.jsx'
import Label from '../../components/Label.jsx'
import ListRow from '../../components/ListRow.jsx'
import RowGroup from '../../components/RowGroup.jsx'
import { useTheme } from '../../context/ThemeContext.js'
import { useSignOut } from '../../hooks/useSignOut.js'
import { selectCompletionDrafts } from '../../store/photoDrafts.js'
import { selectUnsentCounts } from '../../store/queueSelectors.js'

export default function AccountActions({ style }) {
  const navigation = useNavigation()
  const { palette } = useTheme()
  const { signOut, isSigningOut } = useSignOut()
  const { pendingCount, failedCount } = useSelector(selectUnsentCounts)
  const draftCount = useSelector(selectCompletionDrafts).length

  const unsentCount = pendingCount + failedCount + draftCount
  const countElement =
    unsentCount > 0 ? (
      <Label text={unsentCount} tone={failedCount > 0 ? 'error' : 'warning'} />
    ) : (
      <AppText variant="caption" color="textMuted">
        None
      </AppText>
    )

  return (
    <RowGroup style={style}>
      <ListRow
        hasChevron
        accessibilityLabel={`Unsent changes, ${unsentCount || 'none'}`}
        icon="upload-cloud"
        title="Unsent changes"
        trailing={countElement}
        onPress={() => navigation.navigate('UnsentChanges')}
      />
      <ListRow
        aria-busy={isSigningOut}
        tone="error"
        icon="log-out"
        title="Sign out"
        trailing={isSigningOut && <ActivityIndicator color={palette.textMuted} />}
        onPress={signOut}
      />
    </RowGroup>
  )
}
