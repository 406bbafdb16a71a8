// A menu of actions in a bottom sheet.
import BottomSheet from './BottomSheet.jsx'
import ListRow from './ListRow.jsx'
import RowGroup from './RowGroup.jsx'

/**
 * `options` is a list of `{ label, subtitle, icon, isDestructive, disabled, opensSystemScreen, onSelect }`.
 * Selecting one closes the sheet.
 */
export default function OptionSheet({ title, options, onClose }) {
  function selectOption(option) {
    // iOS presents a picker on top of this sheet, and closing the sheet first would dismiss the picker.
    if (option.opensSystemScreen) return option.onSelect().finally(onClose)
    onClose()
    return option.onSelect()
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <ListRow
            key={option.label}
            title={option.label}
            subtitle={option.subtitle}
            icon={option.icon}
            tone={option.isDestructive && !option.disabled ? 'error' : undefined}
            disabled={option.disabled}
            onPress={() => selectOption(option)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  )
}
