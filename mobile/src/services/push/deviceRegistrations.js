// The DeviceRegistration document, which tells the backend where to send one user's pushes on one installation.
import pTimeout from 'p-timeout'

const DELETE_TIMEOUT_MS = 5000

function getPath({ userId, installationId }) {
  return `deviceRegistrations/${userId}_${installationId}`
}

export function saveDeviceRegistration(database, owner, { deviceToken, platform, apnsEnvironment }) {
  const registration = { userId: owner.userId, deviceToken, platform, apnsEnvironment, updatedAt: new Date() }
  return database.setDocument(getPath(owner), registration)
}

/** Gives up quietly when the server does not answer, since sign-out waits for it. The backend removes dead tokens. */
export function deleteDeviceRegistration(database, owner) {
  return pTimeout(database.deleteDocument(getPath(owner)), { milliseconds: DELETE_TIMEOUT_MS, message: false })
}
