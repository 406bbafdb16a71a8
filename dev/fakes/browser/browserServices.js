// Browser stand-ins for the services that exist only on a phone.
import { permissions } from '@rigday/mobile/src/services/permissions.js'
import BrowserDateTimeDialog from './BrowserDateTimeDialog.jsx'
import { browserFileStorage } from './browserFileStorage.js'
import { browserNetwork } from './browserNetwork.js'

export const browserServices = {
  fileStorage: browserFileStorage,
  network: browserNetwork,
  DateTimeDialog: BrowserDateTimeDialog,

  setNativeAppearance(appearance) {
    document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance
  },

  dialogs: {
    confirm: async ({ title, message }) => window.confirm(message ? `${title}\n\n${message}` : title),
  },

  permissions: {
    ...permissions,
    async openSettings() {
      window.alert('On a phone this opens Settings. Here, use the site settings beside the address bar.')
    },
  },

  sharing: {
    async openFile(uri, { name }) {
      Object.assign(document.createElement('a'), { href: uri, download: name }).click()
    },
  },
}
