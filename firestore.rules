rules_version = '2';

// Whatever no rule allows is denied. Counters, roles, statuses and authorship are written only by functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // An ID token outlives a deleted account by up to an hour.
    function isExistingUser(uid) {
      return isUser(uid) && exists(/databases/$(database)/documents/users/$(uid));
    }

    function isEditor() {
      return request.auth != null && exists(/databases/$(database)/documents/editors/$(request.auth.uid));
    }

    function isCircleMember(circleId) {
      return request.auth != null
        && exists(/databases/$(database)/documents/circles/$(circleId)/members/$(request.auth.uid));
    }

    function getCircle(circleId) {
      return get(/databases/$(database)/documents/circles/$(circleId)).data;
    }

    function getPrayerRequest(requestId) {
      return get(/databases/$(database)/documents/prayerRequests/$(requestId)).data;
    }

    function isNotHidden(prayerRequest) {
      return prayerRequest.status in ['open', 'answered'];
    }

    function isVisible(prayerRequest) {
      return isNotHidden(prayerRequest)
        && (prayerRequest.isPublic == true || isCircleMember(prayerRequest.circleId));
    }

    function isRequestAuthor(requestId) {
      return isUser(get(/databases/$(database)/documents/prayerRequestAuthors/$(requestId)).data.authorUid);
    }

    function hasExactKeys(keys) {
      return request.resource.data.keys().toSet() == keys.toSet();
    }

    function changesOnlyKeys(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    // The pattern counts code points, as the app's schemas do. `size()` would count an emoji twice.
    function isText(value, maxLength) {
      return value is string && value.matches('(?s).{0,' + string(maxLength) + '}');
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && !value.matches('[\\pZ\\p{Cc}\\p{Cf}]*');
    }

    // Refuses control characters, direction overrides and the label of anonymous authors.
    function isDisplayName(value) {
      return isRequiredText(value, 40)
        && value.matches('[^\\p{Cc}\\x{202A}-\\x{202E}\\x{2066}-\\x{2069}]*')
        && value.replace('[^\\p{Ll}\\p{Lu}\\p{Lo}\\pN]', '') != 'مجهول';
    }

    match /users/{uid} {
      allow get: if isUser(uid);
      allow update: if isUser(uid)
        && changesOnlyKeys(['displayName'])
        && isDisplayName(request.resource.data.displayName);

      match /follows/{requestId} {
        allow read, delete: if isUser(uid);
        allow create: if isExistingUser(uid)
          && hasExactKeys(['requestId', 'createdAt', 'seenAt'])
          && request.resource.data.requestId == requestId
          && request.resource.data.createdAt == request.time
          && request.resource.data.seenAt == request.time
          && isVisible(getPrayerRequest(requestId));
        allow update: if isUser(uid)
          && changesOnlyKeys(['createdAt', 'seenAt'])
          && request.resource.data.createdAt in [resource.data.createdAt, request.time]
          && request.resource.data.seenAt == request.time;
      }

      match /blockedUsers/{blockedUid} {
        allow read, delete: if isUser(uid);
        allow create, update: if isExistingUser(uid)
          && blockedUid != uid
          && hasExactKeys(['blockedUid', 'displayName', 'createdAt'])
          && request.resource.data.blockedUid == blockedUid
          && isText(request.resource.data.displayName, 40)
          && request.resource.data.createdAt == request.time;
      }

      match /circleVisits/{circleId} {
        allow read, delete: if isUser(uid);
        allow create, update: if isExistingUser(uid)
          && hasExactKeys(['seenAt'])
          && request.resource.data.seenAt == request.time;
      }
    }

    match /editors/{uid} {
      allow get: if isUser(uid);
    }

    match /prayerRequests/{requestId} {
      // A query of one circle does not filter on `isPublic`, so a visitor's right comes from the circle.
      allow list: if isVisible(resource.data)
        || (isNotHidden(resource.data) && getCircle(resource.data.circleId).visibility == 'public');
      allow get: if isVisible(resource.data) || isRequestAuthor(requestId);

      match /comments/{commentId} {
        allow read: if isVisible(getPrayerRequest(requestId)) || isRequestAuthor(requestId);
      }

      match /updates/{updateId} {
        allow read: if isVisible(getPrayerRequest(requestId)) || isRequestAuthor(requestId);
      }

      match /reactions/{uid} {
        allow get, delete: if isUser(uid);
        allow create, update: if isExistingUser(uid)
          && hasExactKeys(['requestId', 'uid', 'emoji'])
          && request.resource.data.requestId == requestId
          && request.resource.data.uid == uid
          && request.resource.data.emoji in ['🙏', '❤️', '😢', '🕊️', '✨']
          && isVisible(getPrayerRequest(requestId));
      }
    }

    match /prayerRequestAuthors/{requestId} {
      allow read: if isUser(resource.data.authorUid);
    }

    match /circles/{circleId} {
      allow list: if resource.data.visibility == 'public';
      allow get: if resource.data.visibility == 'public' || isCircleMember(circleId);
      allow update: if isUser(resource.data.ownerUid)
        && changesOnlyKeys(['name', 'description'])
        && isRequiredText(request.resource.data.name, 60)
        && isText(request.resource.data.description, 300);

      match /members/{uid} {
        allow get: if isUser(uid);
        allow read: if isCircleMember(circleId);
      }
    }

    match /{path=**}/members/{uid} {
      allow list: if isUser(resource.data.uid);
    }

    match /circleInvites/{inviteCode} {
      allow read: if isUser(getCircle(resource.data.circleId).ownerUid);
    }

    match /reports/{reportId} {
      allow read: if isEditor();
    }

    match /messages/{messageId} {
      allow read: if resource.data.recipientUid == 'all' || isUser(resource.data.recipientUid);
    }

    match /feastNews/{newsId} {
      allow read: if true;
    }

    match /contentVersions/{packName} {
      allow read: if true;
    }
  }
}
