// Expo configuration of the development entry: the app's own identity, plus the browser preview.
import mobileConfig from '@rigday/mobile/app.config.js'

const { name, slug, scheme, version, orientation, userInterfaceStyle, platforms, icon, ios } = mobileConfig

export default {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  ios,
  platforms: [...platforms, 'web'],
  web: { favicon: `../mobile/${icon}` },
}
