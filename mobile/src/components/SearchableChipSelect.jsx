// A ChipSelect for any number of options: the first few are chips, and all of them are in a searchable sheet.
import { useState } from 'react'
import { formatCount } from '../utils/text.js'
import Chip from './Chip.jsx'
import ChipSelect from './ChipSelect.jsx'
import MultiSelectSheet from './MultiSelectSheet.jsx'

const SHORT_LIST_LENGTH = 7

/** `noun` names one option, for example 'tag'. */
export default function SearchableChipSelect({ noun, children, ...selectProps }) {
  const { options, selectedValues, onChange } = selectProps
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function saveSelection(values) {
    onChange(values)
    setIsSheetOpen(false)
  }

  return (
    <ChipSelect shortListLength={SHORT_LIST_LENGTH} {...selectProps}>
      {options.length > SHORT_LIST_LENGTH && <Chip label={`All ${noun}s…`} onPress={() => setIsSheetOpen(true)} />}
      {children}
      {isSheetOpen && (
        <MultiSelectSheet
          title={`All ${noun}s`}
          searchPlaceholder={`Search ${noun}s`}
          options={options}
          initialValues={selectedValues}
          getSaveLabel={(count) => `Save · ${formatCount(count, noun)}`}
          onSave={saveSelection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ChipSelect>
  )
}
