// In-memory pickers, permission prompts, share sheet and alerts. A test sets the user's answer beforehand.
import { AppError } from '@rigday/domain'

export function createMemoryPermissions() {
  let cameraPermission = { isGranted: true, canAskAgain: true }
  let permissionAfterPrompt = null

  const permissions = {
    settingsOpenCount: 0,

    getCameraPermission: async () => cameraPermission,

    async requestCameraPermission() {
      if (cameraPermission.canAskAgain && permissionAfterPrompt) cameraPermission = permissionAfterPrompt
      return cameraPermission
    },

    async openSettings() {
      permissions.settingsOpenCount += 1
    },

    /** Without `afterPrompt`, the prompt leaves the permission unchanged. */
    setCameraPermission(permission, { afterPrompt = null } = {}) {
      cameraPermission = permission
      permissionAfterPrompt = afterPrompt
    },
  }
  return permissions
}

export function createMemoryMediaPicker(permissions) {
  const picks = { next: null, pending: null }

  async function consumePick(name) {
    const pick = picks[name]
    picks[name] = null
    return pick
  }

  return {
    pickFromLibrary: () => consumePick('next'),
    pickDocument: () => consumePick('next'),
    getPendingPick: () => consumePick('pending'),

    async takePhoto() {
      const { isGranted } = await permissions.requestCameraPermission()
      if (!isGranted) throw new AppError('camera_denied', 'The camera permission is not granted')
      return consumePick('next')
    },

    setNextPick(pick) {
      picks.next = pick
    },

    /** Sets the result that Android keeps when it destroys the app while a picker is open. */
    setPendingPick(pick) {
      picks.pending = pick
    },
  }
}

export function createMemorySharing() {
  const openedFiles = []

  return {
    openedFiles,
    async openFile(uri, { name, mimeType }) {
      if (!uri.startsWith('file://')) throw new AppError('cannot_open_file', `uri must be a local file: ${uri}`)
      openedFiles.push({ uri, name, mimeType })
    },
  }
}

export function createMemoryDialogs() {
  const requests = []
  let answer = true

  return {
    requests,
    async confirm(request) {
      requests.push(request)
      return answer
    },
    setAnswer(nextAnswer) {
      answer = nextAnswer
    },
  }
}
