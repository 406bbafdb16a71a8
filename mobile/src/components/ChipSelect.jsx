// A titled group of chips, any number of which can be selected.
import { StyleSheet, View } from 'react-native'
import { spacing } from '../constants/theme.js'
import { toggleValue } from '../utils/toggleValue.js'
import Chip from './Chip.jsx'
import FieldSection from './FieldSection.jsx'

/**
 * Shows the first `shortListLength` of `options`, a list of `{ value, label }`, and any other that is selected.
 * `children` are further chips.
 */
export default function ChipSelect({
  title,
  options,
  shortListLength = options.length,
  selectedValues,
  error,
  onChange,
  children,
}) {
  const shownOptions = options.filter(({ value }, index) => index < shortListLength || selectedValues.includes(value))

  return (
    <FieldSection title={title} error={error}>
      <View style={styles.chips}>
        {shownOptions.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isChecked={selectedValues.includes(value)}
            onPress={() => onChange(toggleValue(selectedValues, value))}
          />
        ))}
        {children}
      </View>
    </FieldSection>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
