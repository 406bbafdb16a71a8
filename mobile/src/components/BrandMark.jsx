// The Rigday logo.
import Svg, { G, Path, Rect } from 'react-native-svg'
import { brandColors } from '../constants/theme.js'

export default function BrandMark({ size = 64 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={brandColors.logoBackground} />
      <G fill="none" stroke={brandColors.logoForeground} strokeLinecap="round" strokeLinejoin="round">
        <Path strokeWidth={3} d="M12 14H52M12 25H52M14 25L23 14L32 25L41 14L50 25" />
        <Path strokeWidth={6} d="M21 42L29 50L44 35" />
      </G>
    </Svg>
  )
}
