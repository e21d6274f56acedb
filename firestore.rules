rules_version = '2';

// Anything that no rule allows is denied. A client writes only documents that it owns; everything paid,
// counted or earned is written by a function. docs/data-access.md gives the same rules as a table.
// Lengths repeat functions/shared/limits.js. string.size() counts UTF-16 units, as JavaScript does.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---------- The caller ----------

    function readFields(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function readCaller() {
      return readFields('users', request.auth.uid);
    }

    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token outlives a suspension or a revocation by up to an hour, so the user document decides.
    function isTokenCurrent(user) {
      return request.auth.token.auth_time >= user.get('tokensValidAfterSec', 0);
    }

    function isMember() {
      return request.auth != null && readCaller().status == 'active' && isTokenCurrent(readCaller());
    }

    function isOwner(userId) {
      return isCaller(userId) && isMember();
    }

    // The three checks below do not imply isMember().
    function isModerator() {
      return readCaller().role == 'moderator';
    }

    function isStaff() {
      return readCaller().role in ['mentor', 'moderator'];
    }

    function hasPro() {
      return isStaff() || (readCaller().tier == 'pro' && readCaller().proUntil > request.time);
    }

    // ---------- Gates and blocks ----------

    // A missing or mistyped proOnly means gated.
    function isFree(item) {
      return item.get('proOnly', true) == false;
    }

    function canReadPost(post) {
      return isCaller(post.authorId) || hasPro() || isFree(readFields('spaces', post.spaceId));
    }

    function hasBlock(blockerId, blockedId) {
      return exists(/databases/$(database)/documents/blocks/$(blockerId + '_' + blockedId));
    }

    function isBlockedWith(userId) {
      return userId != null && (hasBlock(request.auth.uid, userId) || hasBlock(userId, request.auth.uid));
    }

    // ---------- Documents whose id holds their owner's uid ----------

    function hasPrefix(text, prefix) {
      return text.size() > prefix.size() && text[0:prefix.size()] == prefix;
    }

    function hasSuffix(text, suffix) {
      return text.size() > suffix.size() && text[text.size() - suffix.size():text.size()] == suffix;
    }

    // A missing document is judged by its id, so that a denial never reveals whether another member's exists.
    function ownsPrefixedId(id, ownerField) {
      return resource == null ? hasPrefix(id, request.auth.uid + '_') : isCaller(resource.data[ownerField]);
    }

    function ownsSuffixedId(id) {
      return resource == null ? hasSuffix(id, '_' + request.auth.uid) : isCaller(resource.data.userId);
    }

    // A like, save, follow or block: {owner}_{target}, and the server's time.
    function isValidRelation(id, ownerField, targetField) {
      let relation = request.resource.data;
      return relation.keys().hasOnly([ownerField, targetField, 'createdAt'])
        && isCaller(relation[ownerField])
        && id == request.auth.uid + '_' + relation[targetField]
        && relation.createdAt == request.time;
    }

    // ---------- Values ----------

    function getChangedKeys() {
      return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys();
    }

    // At least one character is neither white space nor an invisible mark.
    function isText(value, minLength, maxLength) {
      return value is string
        && value.size() >= minLength
        && value.size() <= maxLength
        && !value.matches('[\\s\\p{Z}\\p{Cf}\\x{034F}\\x{115F}\\x{1160}\\x{2800}\\x{3164}\\x{FE00}-\\x{FE0F}\\x{FFA0}]*');
    }

    // The pattern is URL_ALIAS_PATTERN of functions/core/access.js.
    function isOwnMediaUrl(url, prefix) {
      return url.size() <= 1000 && url[0:prefix.size()] == prefix && !url.matches('(?is).*([?#\\\\\\s]|/([.]|%2e)+(/|$)|%[^/]*$).*');
    }

    // ---------- Members ----------

    match /users/{userId} {
      function hasValidNotificationSettings(settings) {
        return settings.keys().hasOnly(['reply', 'like', 'review', 'reminder', 'badge', 'moderation', 'message'])
          && settings.values().hasOnly([true, false]);
      }

      function isValidUserUpdate(user, changedKeys) {
        return changedKeys.hasOnly(['displayName', 'avatarUrl', 'locale', 'notificationSettings'])
          && isText(user.displayName, 2, 40)
          && user.locale in ['ar', 'en']
          && hasValidNotificationSettings(user.get('notificationSettings', {}))
          && (!('avatarUrl' in changedKeys) || user.avatarUrl == null || isOwnMediaUrl(user.avatarUrl, user.mediaUrlPrefix));
      }

      // Readable whatever the status: the app learns of a missing registration or a suspension from it.
      allow get: if isCaller(userId) && (resource == null || isTokenCurrent(resource.data));
      allow update: if isOwner(userId) && isValidUserUpdate(request.resource.data, getChangedKeys());

      match /hiddenTargets/{hiddenTargetId} {
        // Deleting shows a reported member again; the report stays open.
        allow read, delete: if isOwner(userId);
      }
    }

    // ---------- Readable by every member; written in the console or by functions ----------

    match /{collection}/{id} {
      allow read: if collection in [
          'profiles', 'spaces', 'modules', 'courses', 'clips', 'challenges', 'badges', 'userBadges',
          'postPreviews', 'lessonPreviews', 'coursePreviews', 'courseItemPreviews', 'liveSessionPreviews'
        ]
        && isMember();
    }

    // ---------- Gated content; lists read the previews ----------

    match /lessons/{lessonId} {
      allow get: if isMember() && (resource == null || isFree(resource.data) || hasPro());
    }

    match /courseItems/{itemId} {
      allow get: if isMember() && (resource == null || hasPro() || isFree(readFields('courses', resource.data.courseId)));
    }

    match /liveSessions/{sessionId} {
      allow get: if isMember() && (resource == null || isFree(resource.data) || hasPro());
    }

    // ---------- Posts ----------

    match /posts/{postId} {
      function isValidImage(url, details, prefix) {
        return isOwnMediaUrl(url, prefix)
          && isOwnMediaUrl(details.thumbUrl, prefix)
          && details.size() == 4
          && details.width is int && details.width > 0
          && details.height is int && details.height > 0
          && (details.blurhash == null || (details.blurhash is string && details.blurhash.size() <= 100));
      }

      // Rules have no loops, so each of the six indexes is listed.
      function hasValidImages(urls, details, prefix) {
        let count = urls.size();
        return urls is list && details is list && count <= 6 && count == details.size()
          && (count < 1 || isValidImage(urls[0], details[0], prefix))
          && (count < 2 || isValidImage(urls[1], details[1], prefix))
          && (count < 3 || isValidImage(urls[2], details[2], prefix))
          && (count < 4 || isValidImage(urls[3], details[3], prefix))
          && (count < 5 || isValidImage(urls[4], details[4], prefix))
          && (count < 6 || isValidImage(urls[5], details[5], prefix));
      }

      function isValidNewPost(post) {
        return post.keys().hasOnly([
            'spaceId', 'authorId', 'kind', 'title', 'body', 'imageUrls', 'imageDetails', 'lang', 'feedbackTopics',
            'likeCount', 'commentCount', 'critiqueCount', 'mentorCritiqueCount', 'version', 'status', 'createdAt'
          ])
          && post.kind in ['work', 'question']
          && isText(post.title, 1, 120)
          && isText(post.body, 1, 5000)
          && post.lang in ['ar', 'en']
          && post.feedbackTopics is list
          && post.feedbackTopics.size() <= 6
          && post.feedbackTopics.hasOnly(['hierarchy', 'type', 'colour', 'layout', 'concept', 'usability'])
          && [post.likeCount, post.commentCount, post.critiqueCount, post.mentorCritiqueCount] == [0, 0, 0, 0]
          && post.version == 1
          && post.status == 'visible'
          && post.createdAt == request.time
          && hasValidImages(post.imageUrls, post.imageDetails, readCaller().mediaUrlPrefix);
      }

      function isPostingAllowed() {
        let blockedUntil = readCaller().get('postingBlockedUntil', null);
        return blockedUntil == null || blockedUntil <= request.time;
      }

      allow get: if isMember() && (resource == null || canReadPost(resource.data));
      allow list: if isMember() && (hasPro() || isCaller(resource.data.authorId));
      // A post in a gated space comes from createGatedPost, and every later change from a function.
      allow create: if isOwner(request.resource.data.authorId)
        && postId.size() <= 100
        && isPostingAllowed()
        && isFree(readFields('spaces', request.resource.data.spaceId))
        && isValidNewPost(request.resource.data);

      match /comments/{commentId} {
        allow read: if isMember() && canReadPost(readFields('posts', postId));
      }
    }

    // ---------- A member's own relations. Writing one again is allowed, so a retry is harmless ----------

    function isOpenToCaller(post) {
      return post.status == 'visible' && canReadPost(post);
    }

    match /likes/{likeId} {
      function canLike(post) {
        return isOpenToCaller(post) && !isBlockedWith(post.authorId);
      }

      allow get, delete: if isMember() && ownsPrefixedId(likeId, 'userId');
      allow list: if isOwner(resource.data.userId);
      allow create, update: if isMember()
        && isValidRelation(likeId, 'userId', 'postId')
        && canLike(readFields('posts', request.resource.data.postId));
    }

    match /saves/{saveId} {
      allow get, delete: if isMember() && ownsPrefixedId(saveId, 'userId');
      allow list: if isOwner(resource.data.userId);
      allow create, update: if isMember()
        && isValidRelation(saveId, 'userId', 'postId')
        && isOpenToCaller(readFields('posts', request.resource.data.postId));
    }

    match /follows/{followId} {
      allow get, delete: if isMember() && ownsPrefixedId(followId, 'userId');
      allow list: if isOwner(resource.data.userId);
      allow create, update: if isMember()
        && isValidRelation(followId, 'userId', 'spaceId')
        && exists(/databases/$(database)/documents/spaces/$(request.resource.data.spaceId));
    }

    match /blocks/{blockId} {
      allow get, delete: if isMember() && ownsPrefixedId(blockId, 'blockerId');
      allow list: if isOwner(resource.data.blockerId);
      allow create, update: if isMember()
        && isValidRelation(blockId, 'blockerId', 'blockedId')
        && !isCaller(request.resource.data.blockedId)
        && readFields('users', request.resource.data.blockedId).status != 'deleted';
    }

    match /progress/{progressId} {
      function isValidProgress(progress) {
        return getChangedKeys().hasOnly(['userId', 'itemId', 'itemType', 'positionSec', 'watchedRanges', 'updatedAt'])
          && progressId == request.auth.uid + '_' + progress.itemId
          && progress.itemType in ['lesson', 'courseItem']
          && progress.positionSec is int
          && progress.positionSec >= 0
          && progress.get('watchedRanges', []) is list
          && progress.get('watchedRanges', []).size() <= 200
          && progress.updatedAt == request.time;
      }

      allow get: if isMember() && ownsPrefixedId(progressId, 'userId');
      allow list: if isOwner(resource.data.userId);
      allow create, update: if isOwner(request.resource.data.userId) && isValidProgress(request.resource.data);
    }

    match /deviceTokens/{deviceTokenId} {
      function isValidDeviceToken(deviceToken) {
        return deviceToken.keys().hasOnly(['userId', 'token', 'platform', 'updatedAt'])
          && deviceTokenId == request.auth.uid + '_' + deviceToken.token
          && deviceToken.platform in ['ios', 'android', 'web']
          && deviceToken.updatedAt == request.time;
      }

      allow get: if isMember() && ownsPrefixedId(deviceTokenId, 'userId');
      allow list: if isOwner(resource.data.userId);
      allow create, update: if isOwner(request.resource.data.userId) && isValidDeviceToken(request.resource.data);
      // Whatever the status: signing out removes the token, and a suspended member can sign out.
      allow delete: if request.auth != null && ownsPrefixedId(deviceTokenId, 'userId');
    }

    // ---------- Private documents that functions write ----------

    match /submissions/{submissionId} {
      allow get: if isMember() && (isStaff() || ownsSuffixedId(submissionId));
      allow list: if isMember() && (isStaff() || isCaller(resource.data.userId));
    }

    match /rsvps/{rsvpId} {
      allow get: if isMember() && ownsSuffixedId(rsvpId);
      allow list: if isOwner(resource.data.userId);
    }

    match /alerts/{alertId} {
      allow read: if isOwner(resource.data.userId);
      allow update: if isOwner(resource.data.userId)
        && getChangedKeys().hasOnly(['read'])
        && request.resource.data.read == true;
    }

    match /conversations/{conversationId} {
      allow read: if isMember() && request.auth.uid in resource.data.memberIds;

      match /messages/{messageId} {
        allow read: if isMember() && request.auth.uid in readFields('conversations', conversationId).memberIds;
      }
    }

    // ---------- Moderation ----------

    match /reports/{reportId} {
      allow read: if isMember() && isModerator();
    }

    match /moderationSettings/{settingId} {
      allow get: if isMember() && isModerator();
    }
  }
}
