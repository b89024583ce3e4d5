rules_version = '2';

// Whatever has no rule here belongs to the server alone. docs/data.md describes each collection.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking

    function signedIn() {
      return request.auth != null;
    }

    function isSelf(uid) {
      return signedIn() && request.auth.uid == uid;
    }

    // `{uid}_{other}` ids name their owner, so that a missing document can be asked for.
    function ownsPair(id) {
      return isSelf(id.split('_')[0]);
    }

    function accountSays(field, value) {
      let account = /databases/$(database)/documents/accounts/$(request.auth.uid);
      return exists(account) && get(account).data.get(field, null) == value;
    }

    function isModerator() {
      return signedIn() && accountSays('role', 'moderator');
    }

    function hasProfile(uid) {
      return exists(/databases/$(database)/documents/users/$(uid));
    }

    // An ID token outlives its account by up to an hour, and must not bring data back.
    function isLivingSelf(uid) {
      return isSelf(uid) && !exists(/databases/$(database)/documents/deletedAccounts/$(uid));
    }

    function mayPost() {
      return hasProfile(request.auth.uid) && !accountSays('suspended', true);
    }

    function mayApproach(uid) {
      return hasProfile(request.auth.uid)
        && !exists(/databases/$(database)/documents/users/$(uid)/blocks/$(request.auth.uid))
        && !exists(/databases/$(database)/documents/users/$(request.auth.uid)/blocks/$(uid));
    }

    // What is being written

    function incoming() {
      return request.resource.data;
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9-]{1,64}');
    }

    // size() counts UTF-16 units. Only a pattern counts code points, 1,000 at most in one repeat.
    function isText(value, max) {
      let pattern = max > 1000 ? '.{0,1000}.{0,' + string(max - 1000) + '}' : '.{0,' + string(max) + '}';
      return value is string && (value.size() <= max || value.matches('(?s)' + pattern));
    }

    function isFilledText(value, max) {
      return isText(value, max) && !value.matches('[\\s\\p{Z}]*');
    }

    function isIntBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isGenre(value) {
      return value in ['illustration', 'manga', 'photo', 'item', 'novel', 'short_story', 'poem'];
    }

    // Clean-up removes the files that a document named, so it may name only its owner's.
    function areOwnBlobPaths(list) {
      return (list.join(',') + ',')
        .matches('(' + request.auth.uid + '/[0-9a-f]{32},){' + string(list.size()) + '}');
    }

    // People

    match /users/{uid} {
      function handlePath(handle) {
        return /databases/$(database)/documents/handles/$('@' + handle);
      }

      function isProfile(data) {
        return hasExactly(data, ['authSubject', 'handle', 'displayName', 'bio', 'avatarUrl', 'locale', 'searchKey', 'createdAt'])
          && data.authSubject == uid
          && data.handle.matches('[a-z0-9_]{3,20}')
          && getAfter(handlePath(data.handle)).data.uid == uid
          && isFilledText(data.displayName, 30)
          && isText(data.bio, 300)
          && (data.avatarUrl == null || areOwnBlobPaths([data.avatarUrl]))
          && data.locale in ['ja', 'en']
          && isText(data.searchKey, 600);
      }

      allow read: if signedIn();
      allow create: if isLivingSelf(uid) && isProfile(incoming()) && incoming().createdAt == request.time;
      allow update: if isSelf(uid) && isProfile(incoming())
        && incoming().createdAt == resource.data.createdAt
        && (incoming().handle == resource.data.handle || !existsAfter(handlePath(resource.data.handle)));

      match /blocks/{blockedId} {
        allow read, delete: if isSelf(uid);
        allow create, update: if isLivingSelf(uid) && blockedId != uid && hasProfile(blockedId)
          && incoming() == { 'blockedId': blockedId, 'createdAt': request.time };
      }

      match /devices/{deviceId} {
        allow read, delete: if isSelf(uid);
        allow create, update: if isLivingSelf(uid)
          && hasExactly(incoming(), ['token', 'locale', 'updatedAt'])
          && isFilledText(incoming().token, 2000)
          && incoming().locale in ['ja', 'en']
          && incoming().updatedAt == request.time;
      }

      match /settings/{name} {
        function areFilters(data) {
          return hasExactly(data, ['sensitive', 'mutedTags', 'muteAi'])
            && data.sensitive in ['cover', 'hide', 'show']
            && data.muteAi is bool
            && data.mutedTags is list
            && data.mutedTags.size() <= 100
            && data.mutedTags.join(' ').matches('([^ ]{1,30}( |$))*');
        }

        allow read: if isSelf(uid);
        allow create, update: if isLivingSelf(uid) && (name == 'filters'
          ? areFilters(incoming())
          : name.matches('thread_.+') && incoming() == { 'readAt': request.time });
      }
    }

    match /handles/{key} {
      function isCallersHandle() {
        return key == '@' + getAfter(/databases/$(database)/documents/users/$(request.auth.uid)).data.handle;
      }

      allow get: if signedIn();
      allow create: if signedIn() && incoming() == { 'uid': request.auth.uid } && isCallersHandle();
      allow delete: if isSelf(resource.data.uid) && !isCallersHandle();
    }

    match /accounts/{uid} {
      allow get: if isSelf(uid);
    }

    match /deletedAccounts/{uid} {
      allow get: if isSelf(uid);
    }

    match /follows/{id} {
      function isFollowOf(followeeId) {
        return id == request.auth.uid + '_' + followeeId
          && incoming() == { 'followerId': request.auth.uid, 'followeeId': followeeId, 'createdAt': request.time }
          && !isSelf(followeeId) && hasProfile(followeeId) && mayApproach(followeeId);
      }

      allow read: if signedIn();
      allow create, update: if ownsPair(id) && isFollowOf(incoming().followeeId);
      allow delete: if ownsPair(id);
    }

    match /notifications/{id} {
      allow read: if isSelf(resource.data.userId);
      allow update: if isSelf(resource.data.userId) && changesOnly(['readAt'])
        && incoming().readAt == request.time;
    }

    // Works

    function workOf(workId) {
      return get(/databases/$(database)/documents/works/$(workId)).data;
    }

    match /works/{workId} {
      function hasUnlocked() {
        return exists(/databases/$(database)/documents/unlocks/$(request.auth.uid + '_' + workId));
      }

      // A buyer keeps a work that its creator deletes, but not one that a moderator hid.
      function isKeptByBuyer(work) {
        return work.status in ['published', 'deleted'] && !work.get('wasHidden', false) && hasUnlocked();
      }

      function maySee(work) {
        return work.status == 'published' || isSelf(work.creatorId) || isKeptByBuyer(work) || isModerator();
      }

      function mayReadContent(work) {
        return isSelf(work.creatorId)
          || (resource.data.revision == work.revision
            && ((work.status == 'published' && work.pointPrice == 0) || isKeptByBuyer(work)))
          || isModerator();
      }

      function mayEdit(work) {
        return isSelf(work.creatorId) && work.status in ['draft', 'published'] && mayPost();
      }

      // A part's id is its revision and its order, padded.
      function isPartOfNextRevision(partId, maxOrder) {
        let work = workOf(workId);
        return mayEdit(work)
          && incoming().revision == work.revision + 1
          && isIntBetween(incoming().order, 0, maxOrder)
          && partId.matches('[0-9]{6}-[0-9]{3}')
          && int(partId[0:6]) == incoming().revision
          && int(partId[7:10]) == incoming().order;
      }

      allow get: if signedIn() && (resource == null || maySee(resource.data));
      allow list: if signedIn()
        && (resource.data.status == 'published' || isSelf(resource.data.creatorId) || isModerator());
      allow create: if signedIn() && mayPost() && isId(workId) && incoming() == {
        'id': workId, 'creatorId': request.auth.uid, 'status': 'draft', 'revision': 0, 'createdAt': request.time
      };

      match /images/{partId} {
        function isRendition(data, otherFields) {
          return hasExactly(data, ['blobPath', 'width', 'height', 'sliceHeight', 'moreSlices'].concat(otherFields))
            && isIntBetween(data.width, 1, 4096)
            && isIntBetween(data.sliceHeight, 1, 4096)
            && data.moreSlices.size() < 64
            && isIntBetween(data.height, data.sliceHeight * data.moreSlices.size() + 1, data.sliceHeight * (data.moreSlices.size() + 1))
            && areOwnBlobPaths([data.blobPath].concat(data.moreSlices));
        }

        allow read: if signedIn() && mayReadContent(workOf(workId));
        allow create, update: if signedIn() && isPartOfNextRevision(partId, 49)
          && isRendition(incoming(), ['revision', 'order', 'alt', 'full'])
          && (incoming().full == null || isRendition(incoming().full, []))
          && isText(incoming().alt, 300);
      }

      match /text/{partId} {
        allow read: if signedIn() && mayReadContent(workOf(workId));
        allow create, update: if signedIn() && isPartOfNextRevision(partId, 249)
          && hasExactly(incoming(), ['revision', 'order', 'text'])
          && incoming().text is string
          && isIntBetween(incoming().text.size(), 1, 30000);
      }

      match /outline/current {
        allow get: if signedIn() && mayReadContent(workOf(workId));
      }

      // A `next` link is written by setNextPart, which keeps the series in order.
      // A draft has no links: they would outlive it, under an id that anyone may take.
      match /links/{toWorkId} {
        allow read: if signedIn() && maySee(workOf(workId));
        allow create: if signedIn() && mayEdit(workOf(workId)) && workOf(workId).status != 'draft'
          && toWorkId != workId
          && workOf(toWorkId).status == 'published'
          && incoming() == { 'fromWorkId': workId, 'toWorkId': toWorkId, 'kind': 'related', 'createdAt': request.time };
        allow delete: if signedIn() && mayEdit(workOf(workId)) && resource.data.kind == 'related';
      }
    }

    match /likes/{id} {
      function isLikeOf(work) {
        return id == request.auth.uid + '_' + work.id
          && incoming() == { 'userId': request.auth.uid, 'workId': work.id, 'createdAt': request.time }
          && work.status == 'published' && mayApproach(work.creatorId);
      }

      allow get, delete: if ownsPair(id);
      allow list: if isSelf(resource.data.userId);
      allow create, update: if ownsPair(id) && isLikeOf(workOf(incoming().workId));
    }

    // Points

    match /unlocks/{id} {
      allow get: if ownsPair(id);
      allow list: if isSelf(resource.data.userId);
    }

    match /ledger/{id} {
      allow read: if isSelf(resource.data.userId);
    }

    match /purchases/{id} {
      allow read: if isSelf(resource.data.userId);
    }

    // Job requests

    function isMemberOf(thread) {
      return isSelf(thread.ownerId) || isSelf(thread.creatorId);
    }

    match /{anywhere=**}/threads/{creatorId} {
      allow read: if isMemberOf(resource.data);
    }

    match /jobRequests/{jobId} {
      function job() {
        return get(/databases/$(database)/documents/jobRequests/$(jobId)).data;
      }

      // A calendar date is "today" somewhere until 36 hours after it began in UTC.
      function isTodayOrLater(day) {
        return day.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && timestamp.date(int(day[0:4]), int(day[5:7]), int(day[8:10])) > request.time - duration.value(36, 'h');
      }

      function isOpenRequest(data) {
        return hasExactly(data, ['id', 'ownerId', 'genre', 'title', 'description', 'budgetYen', 'deadline', 'status', 'createdAt'])
          && data.id == jobId && isId(jobId)
          && isSelf(data.ownerId)
          && isGenre(data.genre)
          && isFilledText(data.title, 100)
          && isText(data.description, 2000)
          && isIntBetween(data.budgetYen, 1000, 10000000)
          && isTodayOrLater(data.deadline)
          && data.status == 'open';
      }

      function maySee(data) {
        return data.status in ['open', 'closed'] || isSelf(data.ownerId) || isModerator();
      }

      allow get: if signedIn() && (resource == null || maySee(resource.data));
      allow list: if signedIn() && maySee(resource.data);
      allow create: if isOpenRequest(incoming()) && mayPost() && incoming().createdAt == request.time;
      allow update: if isSelf(resource.data.ownerId) && resource.data.status == 'open'
        && isOpenRequest(incoming()) && mayPost() && incoming().createdAt == resource.data.createdAt;
      allow update: if isSelf(resource.data.ownerId) && resource.data.status in ['open', 'closed']
        && changesOnly(['status']) && incoming().status == 'closed';

      match /threads/{creatorId} {
        function thread() {
          return getAfter(/databases/$(database)/documents/jobRequests/$(jobId)/threads/$(creatorId)).data;
        }

        function mayWriteTo(uid) {
          return job().status == 'open' && mayPost() && mayApproach(uid);
        }

        allow get: if isSelf(creatorId);
        allow create: if isSelf(creatorId) && !isSelf(job().ownerId) && mayWriteTo(job().ownerId)
          && incoming() == {
            'jobRequestId': jobId, 'ownerId': job().ownerId, 'creatorId': creatorId,
            'latest': null, 'createdAt': request.time, 'updatedAt': request.time
          };

        match /messages/{messageId} {
          allow read: if isSelf(creatorId)
            || isSelf(get(/databases/$(database)/documents/jobRequests/$(jobId)/threads/$(creatorId)).data.ownerId);
          allow create: if isMemberOf(thread()) && isId(messageId)
            && mayWriteTo(isSelf(creatorId) ? thread().ownerId : creatorId)
            && isFilledText(incoming().text, 2000)
            && incoming() == { 'id': messageId, 'senderId': request.auth.uid, 'text': incoming().text, 'createdAt': request.time };
        }
      }
    }

    // Moderation

    match /reports/{id} {
      allow read: if isModerator();
    }

    match /cases/{id} {
      allow read: if isModerator();

      match /copiedParts/{partId} {
        allow read: if isModerator();
      }
    }

    match /moderationLog/{id} {
      allow read: if isModerator();
    }
  }
}
