// Short text in full, or the first lines of long text as a button.
import AppText from '../../../components/AppText.jsx'
import PressableScale from '../../../components/PressableScale.jsx'

const MAX_FULL_LENGTH = 140
const PREVIEW_LINE_COUNT = 2

/** Unlisted props go to AppText. */
export default function TextPreview({ text, onMorePress, ...textProps }) {
  const isShort = text.length <= MAX_FULL_LENGTH && text.split('\n').length <= PREVIEW_LINE_COUNT + 1
  if (isShort) return <AppText {...textProps}>{text}</AppText>

  return (
    <PressableScale accessibilityLabel={`${text.slice(0, MAX_FULL_LENGTH)}… Read more`} onPress={onMorePress}>
      <AppText {...textProps} numberOfLines={PREVIEW_LINE_COUNT}>
        {text}
      </AppText>
      <AppText variant="captionStrong" tone={textProps.tone ?? 'accent'}>
        Read more ›
      </AppText>
    </PressableScale>
  )
}
