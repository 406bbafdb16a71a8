// Everything that the header shortens, in full.
import { StyleSheet, View } from 'react-native'
import AppText from '../../../components/AppText.jsx'
import Avatar from '../../../components/Avatar.jsx'
import BottomSheet from '../../../components/BottomSheet.jsx'
import Button from '../../../components/Button.jsx'
import Label from '../../../components/Label.jsx'
import ListRow from '../../../components/ListRow.jsx'
import RowGroup from '../../../components/RowGroup.jsx'
import SectionHeading from '../../../components/SectionHeading.jsx'
import StatusLabel from '../../../components/StatusLabel.jsx'
import { ROLE_LABELS } from '../../../constants/roles.js'
import { spacing } from '../../../constants/theme.js'
import LabelRow from '../header/LabelRow.jsx'
import LocationAndTime from '../header/LocationAndTime.jsx'
import { useItemContext } from '../ItemContext.js'
import { useItemFacts } from '../useItemFacts.js'

export default function ItemDetailsSheet({ onClose }) {
  const { item } = useItemContext()
  const { assignees } = useItemFacts()
  const textSections = [
    { title: 'Waiting for', text: item.status === 'blocked' && item.blockedReason },
    { title: 'Completion note', text: item.completionNote },
    { title: 'Description', text: item.description },
  ].filter((section) => section.text)

  return (
    <BottomSheet
      title="Item details"
      footer={<Button variant="secondary" label="Close" onPress={onClose} />}
      onClose={onClose}
    >
      <AppText variant="cardTitle">{item.title}</AppText>
      <LocationAndTime />
      <LabelRow>
        <StatusLabel status={item.status} />
        {item.tags.map((tag) => (
          <Label key={tag} text={tag} />
        ))}
      </LabelRow>
      {textSections.map(({ title, text }) => (
        <View key={title} style={styles.section}>
          <SectionHeading title={title} />
          <AppText selectable>{text}</AppText>
        </View>
      ))}
      {assignees.length > 0 && (
        <View style={styles.section}>
          <SectionHeading title="Assignees" />
          <RowGroup>
            {assignees.map((assignee) => (
              <ListRow
                key={assignee.userId}
                accessible
                title={assignee.displayName}
                subtitle={ROLE_LABELS[assignee.role]}
                leading={<Avatar member={assignee} />}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
})
