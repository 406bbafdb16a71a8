// Renders a scene as a sample photo.
import { SCENES } from './scenes.js'
import { drawRect, renderImage } from './svg.js'

function getColors(hue) {
  return {
    dark: `hsl(${hue}, 42%, 20%)`,
    medium: `hsl(${hue}, 55%, 40%)`,
    light: `hsl(${hue}, 90%, 68%)`,
    accent: `hsl(${(hue + 50) % 360}, 90%, 66%)`,
  }
}

function defineGradient(type, id, fromColor, toColor, [fromOpacity, toOpacity] = [1, 1]) {
  return `<${type}Gradient id="${id}" ${type === 'linear' ? 'x2="0" y2="1"' : ''}>
    <stop stop-color="${fromColor}" stop-opacity="${fromOpacity}"/>
    <stop offset="1" stop-color="${toColor}" stop-opacity="${toOpacity}"/>
  </${type}Gradient>`
}

/** `sceneName` is a key of SCENES and `hue`, in degrees, is the color of its light. */
export function renderPhoto(sceneName, hue) {
  const colors = getColors(hue)
  const layers = [
    defineGradient('linear', 'room', '#070914', colors.dark),
    defineGradient('linear', 'sky', colors.dark, '#f7a072'),
    defineGradient('linear', 'screen', colors.medium, colors.accent),
    defineGradient('linear', 'beam', colors.light, colors.light, [0.8, 0]),
    defineGradient('linear', 'accentBeam', colors.accent, colors.accent, [0.8, 0]),
    defineGradient('radial', 'glow', colors.light, colors.light, [0.6, 0]),
    defineGradient('radial', 'lamp', '#ffe2a3', '#ffe2a3', [0.85, 0]),
    drawRect(0, 0, 800, 600, 'url(#room)'),
    ...SCENES[sceneName](colors),
  ]
  return renderImage(layers.join(''), { widthPixels: 800 })
}
