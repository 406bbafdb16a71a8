// An icon on a tinted rounded square.
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../context/ThemeContext.js'
import Icon from './Icon.jsx'

export default function IconTile({ icon, tone = 'todo', size = 44 }) {
  const { palette } = useTheme()
  const tileStyle = { width: size, height: size, borderRadius: size * 0.28, backgroundColor: palette.tones[tone].tint }

  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.45)} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
})
