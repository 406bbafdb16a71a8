// The top bar. While the header is compact it carries the item's title, status and location.
import { canApplyAction } from '@rigday/domain'
import IconButton from '../../../components/IconButton.jsx'
import ScreenHeader from '../../../components/ScreenHeader.jsx'
import { STATUS_APPEARANCE } from '../../../constants/statuses.js'
import { useItemContext } from '../ItemContext.js'
import MoreActionsSheet from '../sheets/MoreActionsSheet.jsx'
import { useItemCommands } from '../useItemCommands.js'
import { useItemFacts } from '../useItemFacts.js'

export default function ItemTopBar({ isExpanded, hasToggleButton, onToggle }) {
  const { item, event, member, openSheet } = useItemContext()
  const { locationName } = useItemFacts()
  const { toggleAttention } = useItemCommands(item)

  const numberText = item.itemNumber && `#${item.itemNumber}`
  const contextTexts = isExpanded ? [event.name] : [STATUS_APPEARANCE[item.status].label, locationName]
  const subtitle = [numberText, ...contextTexts].filter(Boolean).join(' · ')
  const hasItemActions = isExpanded && canApplyAction('setNeedsAttention', member)

  return (
    <ScreenHeader title={isExpanded ? null : item.title} subtitle={subtitle} onTitlePress={onToggle}>
      {hasItemActions && item.status !== 'done' && (
        <IconButton
          icon="flag"
          label={item.needsAttention ? 'Clear attention flag' : 'Flag for attention'}
          tone={item.needsAttention ? 'warning' : undefined}
          onPress={toggleAttention}
        />
      )}
      {hasItemActions && (
        <IconButton
          icon="more-horizontal"
          label="More actions"
          onPress={() => openSheet(MoreActionsSheet, { baseItem: item })}
        />
      )}
      {hasToggleButton && (
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? 'Hide item details' : 'Show item details'}
          aria-expanded={isExpanded}
          onPress={onToggle}
        />
      )}
    </ScreenHeader>
  )
}
