// The DeviceRegistration document, which tells the backend where to send one user's pushes on one installation.
function getPath({ userId, installationId }) {
  return `deviceRegistrations/${userId}_${installationId}`
}

export function saveDeviceRegistration(database, owner, { deviceToken, platform, apnsEnvironment }) {
  const registration = { userId: owner.userId, deviceToken, platform, apnsEnvironment, updatedAt: new Date() }
  return database.setDocument(getPath(owner), registration)
}

export function deleteDeviceRegistration(database, owner) {
  return database.deleteDocument(getPath(owner))
}
