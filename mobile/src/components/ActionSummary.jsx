// The first row of an unsent change: its photo or icon, what it does, and to which item.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '../constants/theme.js'
import { useLargeText } from '../hooks/useLargeText.js'
import { useShareStagedFile } from '../hooks/useShareStagedFile.js'
import { describeAction } from '../utils/describeAction.js'
import AppText from './AppText.jsx'
import Icon from './Icon.jsx'
import IconTile from './IconTile.jsx'
import Label from './Label.jsx'
import PressableScale from './PressableScale.jsx'
import StoredImage from './StoredImage.jsx'

/** The picture opens the action's file. The titles are pressable when there is an `onPress`. */
export default function ActionSummary({ action, subtitle, tone, stateLabel, onPress }) {
  const navigation = useNavigation()
  const shareStagedFile = useShareStagedFile()
  const isTextLarge = useLargeText()
  const { title, icon, file } = describeAction(action)

  function openFile() {
    if (!file.thumbnailPath) return shareStagedFile(file)
    const { name, mimeType, path } = file
    return navigation.navigate('ImageViewer', { eventId: action.eventId, itemId: action.itemId, name, mimeType, path })
  }

  const iconTile = <IconTile icon={icon} tone={tone} />
  const Titles = onPress ? PressableScale : View
  const label = [title, subtitle, stateLabel].filter(Boolean).join(', ')

  return (
    <View style={styles.row}>
      {file ? (
        <PressableScale
          accessibilityLabel={file.thumbnailPath ? 'Open your photo' : 'Open your file'}
          onPress={openFile}
        >
          {file.thumbnailPath ? <StoredImage path={file.thumbnailPath} size={sizes.touchTarget} /> : iconTile}
        </PressableScale>
      ) : (
        iconTile
      )}
      <Titles
        accessible
        accessibilityLabel={label}
        onPress={onPress}
        style={[styles.titles, stateLabel && isTextLarge && styles.stackedTitles]}
      >
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {stateLabel && <Label text={stateLabel} tone="warning" />}
        {!stateLabel && onPress && <Icon name="chevron-right" color="textMuted" />}
      </Titles>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stackedTitles: { flexDirection: 'column', alignItems: 'flex-start' },
  text: { flexShrink: 1 },
})
