rules_version = '2';

// The app uses only callables. These rules are the second barrier: a path or
// an operation that is not listed here is denied to every client.
service cloud.firestore {
  match /databases/{database}/documents {
    // Only verifyLoginCode issues custom tokens.
    function isUser(userId) {
      return request.auth != null
        && request.auth.uid == userId
        && request.auth.token.firebase.sign_in_provider == 'custom';
    }

    // Mirrors preferencesSchema in contracts/src/models/user.ts.
    function isValidPreferenceUpdate() {
      let profile = request.resource.data;
      return profile.diff(resource.data).affectedKeys().hasOnly([
          'language', 'textSize', 'betweenMode', 'isWifiOnly', 'voice', 'playbackRate'
        ])
        && profile.language in ['en', 'nb', 'de', 'fr', 'es']
        && profile.textSize in ['normal', 'large', 'extraLarge']
        && profile.betweenMode in ['episodes', 'music']
        && profile.isWifiOnly is bool
        && profile.voice in ['device', 'server']
        && profile.playbackRate in [0.75, 1, 1.25, 1.5];
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId) && isValidPreferenceUpdate();

      match /{collectionId}/{documentId} {
        allow read: if isUser(userId)
          && collectionId in ['savedPlaces', 'routes', 'walks', 'questions'];
      }
    }

    match /reports/{reportId} {
      allow read: if isUser(resource.data.userId);
    }
  }
}
