// Clients write only documents that they own. Event data and roles are written by the server.
rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getMembershipPath(eventId) {
      return /databases/$(database)/documents/memberships/$(eventId + '_' + request.auth.uid);
    }

    function isMember(eventId) {
      return isSignedIn() && exists(getMembershipPath(eventId));
    }

    function canReadAllItems(eventId) {
      return isMember(eventId) && get(getMembershipPath(eventId)).data.role in ['producer', 'crew_lead', 'team'];
    }

    function canReadItem(item) {
      return canReadAllItems(item.eventId) || (isMember(item.eventId) && request.auth.uid in item.assigneeIds);
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    match /users/{userId} {
      function arePreferencesValid(preferences) {
        return preferences.keys().hasOnly(['assignments', 'mentions', 'attention'])
          && preferences.values().hasOnly([true, false]);
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && getChangedKeys().hasOnly(['notificationPreferences', 'mustChangePassword'])
        && (!('notificationPreferences' in getChangedKeys())
          || arePreferencesValid(request.resource.data.notificationPreferences))
        && (!('mustChangePassword' in getChangedKeys()) || request.resource.data.mustChangePassword == false);
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && getChangedKeys().hasOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /deviceRegistrations/{registrationId} {
      function isOwner() {
        return isSignedIn()
          && registrationId[0:request.auth.uid.size() + 1] == request.auth.uid + '_'
          && (resource == null || isUser(resource.data.userId));
      }

      function isRegistrationValid(registration) {
        return registration.keys().hasOnly(['userId', 'deviceToken', 'platform', 'apnsEnvironment', 'updatedAt'])
          && isUser(registration.userId)
          // The token becomes a path segment of the APNs request.
          && registration.deviceToken.matches('[A-Za-z0-9:_-]+')
          && registration.deviceToken.size() <= 1024
          && registration.platform in ['ios', 'android']
          && registration.apnsEnvironment in ['development', 'production', null]
          && registration.updatedAt is timestamp;
      }

      allow get, delete: if isOwner();
      allow create, update: if isOwner() && isRegistrationValid(request.resource.data);
    }

    match /events/{eventId} {
      allow read: if isMember(eventId);
    }

    match /locations/{locationId} {
      allow read: if isMember(resource.data.eventId);
    }

    match /memberships/{membershipId} {
      // The first condition needs no lookup, so the listener on a user's own memberships survives their removal.
      allow read: if isUser(resource.data.userId) || isMember(resource.data.eventId);
    }

    match /items/{itemId} {
      allow read: if canReadItem(resource.data);
      // An absent item has no event to check. Reading it lets a listener distinguish deletion from lost access.
      allow get: if isSignedIn() && resource == null;

      match /{subcollection}/{recordId} {
        allow read: if subcollection in ['services', 'checklist', 'files', 'comments', 'activity']
          && canReadItem(get(/databases/$(database)/documents/items/$(itemId)).data);
      }
    }

    match /itemTombstones/{itemId} {
      allow read: if canReadAllItems(resource.data.eventId);
    }
  }
}
