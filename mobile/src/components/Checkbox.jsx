// The box of a checkbox row. The row itself is the control and carries the role and state.
import { StyleSheet, View } from 'react-native'
import { radii } from '../constants/theme.js'
import { useStyles } from '../hooks/useStyles.js'
import Icon from './Icon.jsx'

export default function Checkbox({ isChecked, isRound = false }) {
  const styles = useStyles(createStyles)

  return (
    <View style={[styles.box, isChecked && styles.checked, isRound && styles.round]}>
      {isChecked && <Icon name="check" size={18} color="onAccent" />}
    </View>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    box: {
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: palette.textMuted,
      borderRadius: radii.label,
    },
    checked: { borderColor: palette.accent, backgroundColor: palette.accent },
    round: { borderRadius: radii.pill },
  })
