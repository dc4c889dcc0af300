rules_version = '2';

// Anything not matched below is denied to clients. That covers every server-only
// collection; test/rules/collectionAccess.test.ts lists them.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isOwner(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // A deleted user's ID token stays valid for up to an hour.
    function isActiveOwner(userId) {
      return isOwner(userId)
        && !exists(/databases/$(database)/documents/deletedAccounts/$(userId));
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() >= 1 && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    // The server looks documents up by these ids, and Firestore rejects ids such as '..' and '__x__'.
    function isDocumentId(value, maxLength) {
      return isText(value, maxLength) && value.matches('[A-Za-z0-9][A-Za-z0-9_-]*');
    }

    // Firestore integers have 64 bits; the server parses them as JavaScript numbers.
    function isSafeInteger(value) {
      return value is int && value >= -9007199254740991 && value <= 9007199254740991;
    }

    function isOptionalTimeOfDay(value) {
      return value == null || value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    match /users/{userId} {
      function isValidUser(user) {
        return hasExactFields(user, ['id', 'createdAt', 'alertsEnabled', 'quietStart', 'quietEnd', 'timeZone', 'nearEdgePercent'])
          && user.id == userId
          && user.createdAt is timestamp
          && user.alertsEnabled is bool
          && isOptionalTimeOfDay(user.quietStart)
          && isOptionalTimeOfDay(user.quietEnd)
          && isText(user.timeZone, 64)
          && user.nearEdgePercent in [null, 5, 10, 20];
      }

      allow get: if isOwner(userId);
      allow create: if isActiveOwner(userId) && isValidUser(request.resource.data);
      allow update: if isActiveOwner(userId)
        && isValidUser(request.resource.data)
        && changesOnly(['alertsEnabled', 'quietStart', 'quietEnd', 'timeZone', 'nearEdgePercent']);

      match /devices/{deviceId} {
        function isValidDevice(device) {
          return hasExactFields(device, ['id', 'userId', 'pushToken', 'platform', 'lastSeen'])
            && device.id == deviceId
            && isText(deviceId, 64)
            && device.userId == userId
            && isOptionalText(device.pushToken, 512)
            && device.platform == 'ios'
            && device.lastSeen is timestamp;
        }

        allow read, delete: if isOwner(userId);
        allow create, update: if isActiveOwner(userId) && isValidDevice(request.resource.data);
      }

      match /wallets/{walletId} {
        function isValidNewWallet(wallet) {
          return hasExactFields(wallet, ['id', 'userId', 'address', 'label', 'createdAt', 'scanState'])
            && walletId.matches('0x[0-9a-f]{40}')
            && wallet.id == walletId
            && wallet.address == walletId
            && wallet.userId == userId
            && isOptionalText(wallet.label, 32)
            && wallet.createdAt == request.time
            && wallet.scanState == 'pending';
        }

        allow read, delete: if isOwner(userId);
        allow create: if isActiveOwner(userId) && isValidNewWallet(request.resource.data);
        allow update: if isActiveOwner(userId)
          && changesOnly(['label'])
          && isOptionalText(request.resource.data.label, 32);
      }

      match /positions/{positionId} {
        allow read: if isOwner(userId);
        allow update: if isActiveOwner(userId)
          && changesOnly(['alertEnabled'])
          && request.resource.data.alertEnabled is bool;
      }

      match /folders/{folderId} {
        function hasValidRule(folder) {
          return folder.kind == 'manual'
            ? folder.ruleValue == null
            : folder.kind in ['by_status', 'by_network', 'by_dex', 'by_wallet'] && isText(folder.ruleValue, 42);
        }

        function isValidFolder(folder) {
          return hasExactFields(folder, ['id', 'userId', 'name', 'kind', 'ruleValue', 'pinned', 'pinOrder', 'sortOrder'])
            && folder.id == folderId
            && isDocumentId(folderId, 64)
            && folderId != 'all'
            && folder.userId == userId
            && isText(folder.name, 40)
            && hasValidRule(folder)
            && folder.pinned is bool
            && (folder.pinOrder == null || isSafeInteger(folder.pinOrder))
            && isSafeInteger(folder.sortOrder);
        }

        allow read, delete: if isOwner(userId);
        allow create, update: if isActiveOwner(userId) && isValidFolder(request.resource.data);
      }

      match /folderItems/{folderItemId} {
        function isValidFolderItem(item) {
          return hasExactFields(item, ['folderId', 'positionId', 'order'])
            && isDocumentId(item.folderId, 64)
            && isDocumentId(item.positionId, 160)
            && folderItemId == item.folderId + '_' + item.positionId
            && isSafeInteger(item.order);
        }

        allow read, delete: if isOwner(userId);
        allow create, update: if isActiveOwner(userId) && isValidFolderItem(request.resource.data);
      }

      match /alertEvents/{eventId} {
        allow read: if isOwner(userId);
      }
    }

    match /pools/{poolId} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && request.query.limit <= 100;
    }

    match /priceHistories/{poolId} {
      allow get: if isSignedIn();
    }

    match /networkChecks/{network} {
      allow read: if isSignedIn();
    }
  }
}
