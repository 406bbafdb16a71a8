// Config plugin that raises AsyncStorage's database limit on Android from its default of 6 MB.
import configPlugins from 'expo/config-plugins.js'

const { AndroidConfig, withGradleProperties } = configPlugins

export default function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    )
    return gradleConfig
  })
}
