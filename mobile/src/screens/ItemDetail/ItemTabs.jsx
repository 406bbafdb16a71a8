// The tab bar and the selected tab. The selection is the route's `tab` parameter, so a notification can change it.
import { useNavigation, useRoute } from '@react-navigation/native'
import { ScrollView, StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText.jsx'
import PressableScale from '../../components/PressableScale.jsx'
import { formColumn, maxFontScales, sizes, spacing } from '../../constants/theme.js'
import { useStyles } from '../../hooks/useStyles.js'
import ActivityTab from './activity/ActivityTab.jsx'
import ChecklistTab from './checklist/ChecklistTab.jsx'
import CommentsTab from './comments/CommentsTab.jsx'
import FilesTab from './files/FilesTab.jsx'
import VendorServicesTab from './vendorServices/VendorServicesTab.jsx'

const TABS_BY_SECTION = {
  vendorServices: { label: 'Services', Content: VendorServicesTab },
  checklist: { label: 'Checklist', Content: ChecklistTab },
  files: { label: 'Files', Content: FilesTab },
  comments: { label: 'Comments', Content: CommentsTab },
  activity: { label: 'Activity', Content: ActivityTab },
}

export default function ItemTabs() {
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  const selectedTab = useRoute().params.tab ?? 'checklist'
  const { Content } = TABS_BY_SECTION[selectedTab]

  function renderTabButton([tab, { label }]) {
    const isSelected = tab === selectedTab
    return (
      <PressableScale
        key={tab}
        accessibilityRole="tab"
        accessibilityLabel={label}
        aria-selected={isSelected}
        onPress={() => navigation.setParams({ tab })}
        style={styles.tab}
      >
        <View style={[styles.underline, isSelected && styles.selectedUnderline]}>
          <AppText
            variant="captionStrong"
            color={isSelected ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={maxFontScales.fixedBar}
          >
            {label}
          </AppText>
        </View>
      </PressableScale>
    )
  }

  return (
    <>
      <View style={styles.bar}>
        <ScrollView
          horizontal
          accessibilityRole="tablist"
          alwaysBounceHorizontal={false}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={formColumn}
          contentContainerStyle={styles.tabs}
        >
          {Object.entries(TABS_BY_SECTION).map(renderTabButton)}
        </ScrollView>
      </View>
      <View style={styles.content}>
        <Content />
      </View>
    </>
  )
}

const createStyles = (palette) =>
  StyleSheet.create({
    bar: { borderBottomWidth: 1, borderBottomColor: palette.border },
    tabs: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: spacing.sm },
    tab: { minWidth: sizes.touchTarget, alignItems: 'center', paddingHorizontal: spacing.sm },
    underline: { minHeight: 46, justifyContent: 'center', borderBottomWidth: 3, borderBottomColor: palette.background },
    selectedUnderline: { borderBottomColor: palette.accent },
    content: { flex: 1 },
  })
