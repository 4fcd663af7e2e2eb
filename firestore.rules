rules_version = '2';

// No rule allows a write: clients write through the callables, whose Admin SDK bypasses rules.
// Every path not listed, users/{userId}/private included, is closed to all clients.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    match /users/{userId} {
      allow get: if isOwner(userId);

      match /records/{recordId} {
        allow read: if isOwner(userId);
      }
    }
  }
}
