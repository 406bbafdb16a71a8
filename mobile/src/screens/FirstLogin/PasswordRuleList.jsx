// The password rules, each ticked once the typed values meet it.
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText.jsx'
import Icon from '../../components/Icon.jsx'
import { spacing } from '../../constants/theme.js'
import { PASSWORD_RULES } from './passwordRules.js'

export default function PasswordRuleList({ control }) {
  const values = useWatch({ control })

  return (
    <View style={styles.list}>
      {PASSWORD_RULES.map((rule) => {
        const isMet = rule.isMet(values)
        const color = isMet ? 'accentText' : 'textMuted'
        return (
          <View
            key={rule.label}
            accessible
            accessibilityLabel={`${rule.label}: ${isMet ? 'yes' : 'not yet'}`}
            style={styles.rule}
          >
            <Icon name={isMet ? 'check-circle' : 'circle'} size={16} color={color} />
            <AppText variant="caption" color={color} style={styles.label}>
              {rule.label}
            </AppText>
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  rule: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
})
