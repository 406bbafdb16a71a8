// A search input with a button that clears it.
import { maxFontScales } from '../constants/theme.js'
import IconButton from './IconButton.jsx'
import TextField from './TextField.jsx'

export default function SearchField({ placeholder, value, onChangeText, ...fieldProps }) {
  return (
    <TextField
      isCompact
      icon="search"
      accessibilityLabel={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={maxFontScales.fixedBar}
      returnKeyType="search"
      trailing={
        value !== '' && <IconButton variant="plain" icon="x" label="Clear search" onPress={() => onChangeText('')} />
      }
      {...fieldProps}
    />
  )
}
