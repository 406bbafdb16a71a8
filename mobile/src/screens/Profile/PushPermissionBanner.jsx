// Says what to do while the system does not let Rigday show notifications.
import Banner from '../../components/Banner.jsx'
import { useServices } from '../../context/ServicesContext.js'
import { useSnackbar } from '../../context/SnackbarContext.js'
import { usePushPermission } from '../../hooks/usePushPermission.js'

const MESSAGE = 'Notifications are off on this phone. You still see them in Rigday.'

export default function PushPermissionBanner() {
  const { permissions } = useServices()
  const { showError } = useSnackbar()
  const { permission, requestPermission } = usePushPermission()

  if (permission === 'undetermined')
    return <Banner icon="bell-off" message={MESSAGE} actionLabel="Turn on" onPress={requestPermission} />
  if (permission === 'denied') {
    return (
      <Banner
        icon="bell-off"
        message={MESSAGE}
        actionLabel="Settings"
        onPress={() => permissions.openSettings().catch(showError)}
      />
    )
  }
  return null
}
