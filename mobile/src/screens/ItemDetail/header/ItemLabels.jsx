// The item's status, warnings and first tags.
import Label from '../../../components/Label.jsx'
import PressableScale from '../../../components/PressableScale.jsx'
import StatusLabel from '../../../components/StatusLabel.jsx'
import { spacing } from '../../../constants/theme.js'
import { useItemContext } from '../ItemContext.js'
import LabelRow from './LabelRow.jsx'
import WarningLabels from './WarningLabels.jsx'

const MAX_TAG_COUNT = 3

export default function ItemLabels({ onMorePress }) {
  const { item } = useItemContext()
  const hiddenTagCount = item.tags.length - MAX_TAG_COUNT

  return (
    <LabelRow>
      <StatusLabel status={item.status} />
      <WarningLabels />
      {item.tags.slice(0, MAX_TAG_COUNT).map((tag) => (
        <Label key={tag} text={tag} />
      ))}
      {hiddenTagCount > 0 && (
        <PressableScale
          accessibilityLabel={`Show all ${item.tags.length} tags`}
          hitSlop={spacing.md}
          onPress={onMorePress}
        >
          <Label tone="accent" text={`+${hiddenTagCount}`} />
        </PressableScale>
      )}
    </LabelRow>
  )
}
