// One entry of the item's log.
import { StyleSheet } from 'react-native'
import IconTile from '../../../components/IconTile.jsx'
import ListRow from '../../../components/ListRow.jsx'
import StoredImage from '../../../components/StoredImage.jsx'
import { describeActivity } from '../../../utils/describeActivity.js'
import { formatTime } from '../../../utils/eventTime.js'
import { getFirstName } from '../../../utils/text.js'

export default function ActivityRow({ activity, timeZone }) {
  const { sentence, detail, icon, tone } = describeActivity(activity, getFirstName(activity.actorName || 'Someone'))
  const time = formatTime(activity.createdAt, timeZone)
  const { thumbnailKey } = activity.data

  return (
    <ListRow
      accessible
      title={sentence}
      subtitle={detail ? `${time} · ${detail}` : time}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={thumbnailKey ? <StoredImage storageKey={thumbnailKey} label="Photo" size={40} /> : null}
      style={styles.row}
    />
  )
}

const styles = StyleSheet.create({
  row: { flex: 1 },
})
