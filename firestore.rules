rules_version = '2';

// The functions use the Admin SDK, which these rules do not bind. Every path that is not matched
// here, among them accounts, devices, shares, backups, purchases, trials and codes, is closed
// to clients.
service cloud.firestore {
  match /databases/{database}/documents {
    // A removed device keeps its ID token, so its id must still be on the account.
    function isOwner(uid) {
      return request.auth != null
        && request.auth.uid == uid
        && request.auth.token.deviceId in get(/databases/$(database)/documents/accounts/$(uid)).data.devices;
    }

    function isValidProfile(profile) {
      return profile.keys().hasOnly(['name'])
        && profile.name is string
        && profile.name.size() > 0
        && profile.name.size() <= 60;
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
      allow create, update: if isOwner(uid) && isValidProfile(request.resource.data);
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }
  }
}
