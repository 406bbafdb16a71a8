// A switch for each type of push.
import { StyleSheet, Switch, View } from 'react-native'
import ListRow from '../../components/ListRow.jsx'
import RowGroup from '../../components/RowGroup.jsx'
import { brandColors } from '../../constants/theme.js'
import { useSession } from '../../context/ServicesContext.js'
import { useSnackbar } from '../../context/SnackbarContext.js'
import { useTheme } from '../../context/ThemeContext.js'

const TOGGLES = [
  { key: 'assignments', title: 'Assignments', icon: 'user-plus' },
  { key: 'mentions', title: 'Mentions', icon: 'at-sign' },
  { key: 'attention', title: 'Items that need attention', icon: 'flag' },
]

/** The whole row is the control, so the switch itself takes no touches. */
export default function NotificationToggles({ preferences }) {
  const { queue } = useSession()
  const { showError } = useSnackbar()
  const { palette } = useTheme()

  return (
    <RowGroup>
      {TOGGLES.map(({ key, title, icon }) => {
        const isEnabled = preferences?.[key] ?? true
        return (
          <ListRow
            key={key}
            accessibilityRole="switch"
            accessibilityLabel={title}
            aria-checked={isEnabled}
            icon={icon}
            title={title}
            onPress={() => queue.setNotificationPreference(key, !isEnabled).catch(showError)}
            trailing={
              <View aria-hidden style={styles.switchFrame}>
                <Switch
                  value={isEnabled}
                  trackColor={{ false: palette.controlBorder, true: palette.accent }}
                  thumbColor={brandColors.white}
                />
              </View>
            }
          />
        )
      })}
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  switchFrame: { pointerEvents: 'none' },
})
