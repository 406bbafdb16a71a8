// A searchable list of checkboxes for choosing among many options.
import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { FlashList } from '@shopify/flash-list'
import { spacing } from '../constants/theme.js'
import { getSearchTerms, normalizeSearchText } from '../utils/text.js'
import { toggleValue } from '../utils/toggleValue.js'
import AppText from './AppText.jsx'
import BottomSheet from './BottomSheet.jsx'
import Button from './Button.jsx'
import Card from './Card.jsx'
import Checkbox from './Checkbox.jsx'
import Divider from './Divider.jsx'
import FieldError from './FieldError.jsx'
import ListRow from './ListRow.jsx'
import SearchField from './SearchField.jsx'

/**
 * `options` is a list of `{ value, label, subtitle, leading }`; those in `initialValues` come first.
 * `getSaveLabel(count)` names the button. `getLimitError(values)` may return a message that disables it.
 */
export default function MultiSelectSheet({
  title,
  searchPlaceholder,
  options,
  initialValues,
  getSaveLabel,
  getLimitError,
  saveError,
  onSave,
  onClose,
}) {
  const [query, setQuery] = useState('')
  const [selectedValues, setSelectedValues] = useState(initialValues)
  const [pinnedValues] = useState(() => new Set(initialValues))
  const limitError = getLimitError?.(selectedValues)

  const searchableOptions = useMemo(
    () =>
      options
        .map((option) => ({ ...option, searchText: normalizeSearchText(`${option.label} ${option.subtitle ?? ''}`) }))
        .sort((left, right) => Number(pinnedValues.has(right.value)) - Number(pinnedValues.has(left.value))),
    [options, pinnedValues],
  )

  const matchingOptions = useMemo(() => {
    const terms = getSearchTerms(query)
    return searchableOptions.filter((option) => terms.every((term) => option.searchText.includes(term)))
  }, [searchableOptions, query])

  function renderOption({ item: option }) {
    const isChecked = selectedValues.includes(option.value)
    return (
      <ListRow
        accessibilityRole="checkbox"
        aria-checked={isChecked}
        title={option.label}
        subtitle={option.subtitle}
        leading={option.leading}
        trailing={<Checkbox isChecked={isChecked} />}
        onPress={() => setSelectedValues((values) => toggleValue(values, option.value))}
      />
    )
  }

  const footer = (
    <>
      <FieldError message={limitError ?? saveError} />
      <Button
        label={getSaveLabel(selectedValues.length)}
        disabled={Boolean(limitError)}
        onPress={() => onSave(selectedValues)}
      />
    </>
  )

  return (
    <BottomSheet hasOwnList title={title} footer={footer} onClose={onClose}>
      <SearchField placeholder={searchPlaceholder} value={query} onChangeText={setQuery} />
      <Card hasPadding={false} style={styles.list}>
        <FlashList
          data={matchingOptions}
          keyExtractor={(option) => option.value}
          renderItem={renderOption}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <AppText color="textMuted" style={styles.emptyMessage}>
              No matches
            </AppText>
          }
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </Card>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  emptyMessage: { padding: spacing.xl, textAlign: 'center' },
})
