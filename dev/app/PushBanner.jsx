// Stands in for the system's notification banner: shows each push of the fake PushService and opens it on a tap.
import { useEffect, useState } from 'react'
import { Animated, Image, Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native'
import appIcon from '@rigday/mobile/assets/splash-icon.png'
import { darkPalette, lightPalette, radii, spacing, typography } from '@rigday/mobile/src/constants/theme.js'
import { useEntranceAnimation } from '@rigday/mobile/src/hooks/useEntranceAnimation.js'
import Constants from 'expo-constants'

const DISPLAY_DURATION_MS = 8000

function BannerCard({ notification: { title, body }, ...pressableProps }) {
  const styles = createStyles(useColorScheme() === 'dark' ? darkPalette : lightPalette)
  const progress = useEntranceAnimation()
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [-80, 0] })

  return (
    <Animated.View style={[styles.container, { opacity: progress, transform: [{ translateY }] }]}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={`Push: ${title}. ${body}`}
        style={styles.card}
        {...pressableProps}
      >
        <Image source={appIcon} style={styles.icon} />
        <View style={styles.content}>
          <View style={styles.titleRow}>
            <Text numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <Text style={styles.time}>now</Text>
          </View>
          <Text numberOfLines={3} style={styles.body}>
            {body}
          </Text>
        </View>
      </Pressable>
    </Animated.View>
  )
}

export default function PushBanner({ push }) {
  const [notification, setNotification] = useState(null)
  const [isHovered, setIsHovered] = useState(false)

  useEffect(() => push.onPresent(setNotification), [push])

  useEffect(() => {
    if (!notification || isHovered) return undefined
    const timer = setTimeout(() => setNotification(null), DISPLAY_DURATION_MS)
    return () => clearTimeout(timer)
  }, [notification, isHovered])

  function openNotification() {
    setNotification(null)
    setIsHovered(false)
    push.emitOpen(notification.data)
  }

  return (
    notification && (
      <BannerCard
        notification={notification}
        onPress={openNotification}
        onHoverIn={() => setIsHovered(true)}
        onHoverOut={() => setIsHovered(false)}
      />
    )
  )
}

function createStyles(palette) {
  return StyleSheet.create({
    container: {
      position: 'absolute',
      top: Constants.statusBarHeight + spacing.sm,
      alignSelf: 'center',
      width: '100%',
      maxWidth: 440,
      paddingHorizontal: spacing.sm,
    },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.sheet,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
      boxShadow: palette.floatingShadow,
    },
    icon: { width: 40, height: 40 },
    content: { flex: 1 },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { ...typography.bodyStrong, flex: 1, color: palette.text },
    time: { ...typography.caption, color: palette.textMuted },
    body: { ...typography.caption, color: palette.text },
  })
}
