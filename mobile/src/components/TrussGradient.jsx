// The brand gradient with a lighting truss fading in from the right.
import { useId } from 'react'
import { StyleSheet } from 'react-native'
import { LinearGradient } from 'expo-linear-gradient'
import Svg, { Defs, LinearGradient as SvgGradient, Path, Stop } from 'react-native-svg'
import { brandColors } from '../constants/theme.js'

const TRUSS_PATH = `M0 0H288M0 26H288M0 26${'l18-26l18 26'.repeat(8)}`
const TRUSS_OFFSETS_Y = [100, 204]

/** `trussTop` moves the drawing down, clear of the status bar. */
export default function TrussGradient({ trussTop = 0, style, children }) {
  const strokeId = useId()

  return (
    <LinearGradient colors={brandColors.gradient} start={[0.15, 0]} end={[1, 1]} style={[styles.frame, style]}>
      <Svg aria-hidden width={220} height={240} style={[styles.truss, { top: trussTop }]}>
        <Defs>
          <SvgGradient id={strokeId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0.1" stopColor={brandColors.highlight} stopOpacity={0} />
            <Stop offset="1" stopColor={brandColors.highlight} stopOpacity={0.5} />
          </SvgGradient>
        </Defs>
        {TRUSS_OFFSETS_Y.map((offsetY) => (
          <Path
            key={offsetY}
            d={TRUSS_PATH}
            transform={`translate(0 ${offsetY}) rotate(-22)`}
            fill="none"
            stroke={`url(#${strokeId})`}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {children}
    </LinearGradient>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  truss: { position: 'absolute', right: 0 },
})
