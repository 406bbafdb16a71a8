// Applies a style factory to the current palette.
import { weakMapMemoize } from '@reduxjs/toolkit'
import { useTheme } from '../context/ThemeContext.js'

const getStyles = weakMapMemoize((createStyles, palette) => createStyles(palette))

/** Returns `createStyles(palette)`, computed once for all instances of a component. */
export function useStyles(createStyles) {
  return getStyles(createStyles, useTheme().palette)
}
