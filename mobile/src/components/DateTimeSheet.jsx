// A bottom sheet around an inline date picker, with the time zone and a Done button.
import { formatZoneName } from '../utils/eventTime.js'
import AppText from './AppText.jsx'
import BottomSheet from './BottomSheet.jsx'
import Button from './Button.jsx'

export default function DateTimeSheet({ title, value, timeZone, onConfirm, onCancel, children }) {
  return (
    <BottomSheet title={title} onClose={onCancel} footer={<Button label="Done" onPress={() => onConfirm(value)} />}>
      <AppText variant="caption" color="textMuted">
        Event time ({formatZoneName(value, timeZone)})
      </AppText>
      {children}
    </BottomSheet>
  )
}
