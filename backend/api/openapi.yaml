openapi: 3.0.3
info:
  title: Fivestack API
  version: 0.1.0
  description: |
    The HTTP routes and the realtime events of the Fivestack backend. A "server" is a community.
    Every failure has the `Error` shape. Text lengths are counted in Unicode code points.
    `ClientEvents` and `BackendEvents` map each Socket.IO event name to its payload.
security:
  - accessToken: []
paths:
  /auth/code:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Email a six-digit sign-in code
      description: The response does not depend on whether an account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: The email is queued. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchange a sign-in code for a session, creating the account on first use
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInVerification' }
      responses:
        '200':
          description: The new session and its account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Failure' }
      description: |
        After a correct code, a suspended account gives `account_suspended` and an account in its grace
        period gives `account_deleted`, both with `endsAt`. Neither uses up the code: repeat the request
        with `shouldRestore` to restore a deleted account. A deleted account that is also suspended gives
        `account_deleted`; `shouldRestore` then restores it, uses up the code and gives `account_suspended`.
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [auth]
      summary: Rotate a refresh token
      description: |
        A refresh can be repeated until its successor is used. Later reuse revokes the session.
        Status 401 means that the session has ended.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '200':
          description: The next token pair.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke the session of a refresh token and close its sockets
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '204': { description: The session is revoked or did not exist. }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getAccount
      tags: [user]
      summary: Get the caller's account
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAccount
      tags: [user]
      summary: Change the username, the profile or a setting
      description: Until a username is set, other authenticated routes and the socket return `username_required`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountUpdate' }
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Start the 30-day grace period, after which the account is erased
      description: Revokes every session of the account, including the caller's.
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /servers:
    get:
      operationId: listServers
      tags: [server]
      summary: List all of the caller's servers in join order
      responses:
        '200':
          description: At most 200 servers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServerList' }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
    post:
      operationId: createServer
      tags: [server]
      summary: Create a server with a text channel, a voice channel and the @everyone role
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ServerCreation' }
      responses:
        '201':
          description: The server.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Server' }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    get:
      operationId: getServer
      tags: [server]
      summary: Get a server with the channels that the caller can view
      description: A non-member gets `not_found`, as on every route of a server or of its channels.
      responses:
        '200':
          description: The server.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Server' }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
    patch:
      operationId: updateServer
      tags: [server]
      summary: Rename a server, or pause or resume its invites
      description: |
        Requires `manageServer`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ServerUpdate' }
      responses:
        '200':
          description: The server.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Server' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteServer
      tags: [server]
      summary: Delete a server
      description: |
        Only the owner. Every member receives `server:leave`.
      responses:
        '204': { description: The change is stored. }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/audit-entries:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    get:
      operationId: listAuditEntries
      tags: [audit]
      summary: List audit entries, newest first, 50 a page
      description: Requires `viewAuditLog`. Entries about a channel that the caller cannot view are omitted.
      parameters:
        - { name: actorId, in: query, schema: { type: string, format: uuid } }
        - { name: action, in: query, schema: { $ref: '#/components/schemas/AuditAction' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryPage' }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/invites:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    get:
      operationId: listInvites
      tags: [server]
      summary: List the usable invites, newest first, 50 a page
      description: |
        With `manageServer` every invite, otherwise the caller's own.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitePage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createInvite
      tags: [server]
      summary: Create an invite
      description: Requires `createInvite`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteCreation' }
      responses:
        '201':
          description: The invite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invite' }
        default: { $ref: '#/components/responses/Failure' }
  /invites/{code}:
    parameters:
      - $ref: '#/components/parameters/InviteCode'
    get:
      operationId: previewInvite
      tags: [server]
      summary: Preview the server of an invite
      description: |
        An unknown code gives `invite_not_found`. An expired or exhausted one gives `invite_expired`,
        except to a member of the server. A banned user gets `banned`, and other non-members get
        `invites_paused` during a pause. Redeeming fails in the same ways.
      responses:
        '200':
          description: The preview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitePreview' }
        default: { $ref: '#/components/responses/Failure' }
  /invites/{code}/redeem:
    parameters:
      - $ref: '#/components/parameters/InviteCode'
    post:
      operationId: redeemInvite
      tags: [server]
      summary: Join the server of an invite
      description: An existing member gets the server and consumes no use, even when the invite has expired.
      responses:
        '200':
          description: The server.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Server' }
        default: { $ref: '#/components/responses/Failure' }
  /channels/{channelId}/messages:
    parameters:
      - $ref: '#/components/parameters/ChannelId'
    get:
      operationId: listMessages
      tags: [message]
      summary: List messages, newest first, 50 a page
      description: |
        Deleted messages are omitted. Give at most one of `cursor`, `after` and `around`. Both cursors
        are a `sequence` in decimal, so a client can make one from any message that it holds.
      parameters:
        - name: cursor
          in: query
          description: Lists the messages just before this sequence. It is the `nextCursor` of a page.
          schema: { type: string }
        - name: after
          in: query
          description: Lists the messages just after this sequence. It is the `newerCursor` of a page.
          schema: { type: string }
        - name: around
          in: query
          description: |
            The id of a message. Lists it with up to 24 older and 25 newer messages. A deleted message
            gives its neighbours; a message of another channel gives `not_found`.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
    post:
      operationId: sendMessage
      tags: [message]
      summary: Send a message
      description: Equivalent to the `message:send` event.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageCreation' }
      responses:
        '201':
          description: The stored message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
  /channels/{channelId}/messages/{messageId}:
    parameters:
      - $ref: '#/components/parameters/ChannelId'
      - $ref: '#/components/parameters/MessageId'
    patch:
      operationId: editMessage
      tags: [message]
      summary: Edit one of the caller's messages
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageUpdate' }
      responses:
        '200':
          description: The edited message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
    delete:
      operationId: deleteMessage
      tags: [message]
      summary: Delete a message
      description: Another author's message requires `manageMessages`. Repeating a deletion succeeds.
      responses:
        '204': { description: The message is deleted. }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
  /channels/{channelId}/messages/{messageId}/reactions/{emoji}:
    parameters:
      - $ref: '#/components/parameters/ChannelId'
      - $ref: '#/components/parameters/MessageId'
      - name: emoji
        in: path
        required: true
        description: One Unicode emoji, percent-encoded (`invalid_emoji`). It is stored in its fully qualified form.
        schema: { type: string, maxLength: 32 }
    put:
      operationId: addReaction
      tags: [reaction]
      summary: React to a message
      description: |
        Requires `addReactions`. A message has at most 20 distinct emoji (`reaction_limit_reached`).
        Repeating the request changes nothing.
      responses:
        '200':
          description: The reactions of the message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReactionChange' }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
    delete:
      operationId: removeReaction
      tags: [reaction]
      summary: Remove one of the caller's reactions
      description: Repeating the request changes nothing.
      responses:
        '200':
          description: The reactions of the message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReactionChange' }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
  /channels/{channelId}/attachments:
    parameters:
      - $ref: '#/components/parameters/ChannelId'
    post:
      operationId: uploadAttachment
      tags: [attachment]
      summary: Upload one file, to be sent with a message
      description: |
        Requires `sendMessages` and `attachFiles`. The body is the bytes of the file: at least one
        (`attachment_empty`) and at most 25 MiB (`payload_too_large`). The type comes from the bytes.
        An image has at most 50 megapixels (`image_too_large`); a damaged image gives `invalid_image`
        and a damaged video `invalid_video`. Convert HEIC and AVIF to JPEG first (`unsupported_image`).
        Put the id in the `attachmentIds` of a message in this channel within 24 hours.
      parameters:
        - name: name
          in: query
          required: true
          description: The file name, in any script. A directory is removed, and a name over 255 code points is shortened.
          schema: { type: string, maxLength: 1024 }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary, maxLength: 26214400 }
      responses:
        '201':
          description: The stored file.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
  /channels/{channelId}/attachments/{attachmentId}:
    parameters:
      - $ref: '#/components/parameters/ChannelId'
      - $ref: '#/components/parameters/AttachmentId'
    get:
      operationId: getAttachment
      tags: [attachment]
      summary: Get an attachment with fresh URLs
      description: Call this when `expiresAt` of a cached attachment has passed.
      responses:
        '200':
          description: The attachment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
  /attachments/{attachmentId}/{variant}:
    parameters:
      - $ref: '#/components/parameters/AttachmentId'
      - { name: variant, in: path, required: true, schema: { $ref: '#/components/schemas/AttachmentVariant' } }
    get:
      operationId: downloadAttachment
      tags: [attachment]
      summary: Download the `url` or the `thumbnailUrl` of an attachment
      description: |
        Supports `Range`. An expired or altered URL gives `forbidden`, and the attachment of a deleted
        message `not_found`. The kind `file` is served as a download of type `application/octet-stream`.
      security: []
      parameters:
        - { name: expires, in: query, required: true, schema: { type: integer, format: int64 } }
        - { name: signature, in: query, required: true, schema: { type: string } }
        - { name: Range, in: header, schema: { type: string } }
      responses:
        '200':
          description: The file.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '206':
          description: The requested range.
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /channels/{channelId}/mention-suggestions:
    parameters:
      - $ref: '#/components/parameters/ChannelId'
    get:
      operationId: listMentionSuggestions
      tags: [mention]
      summary: List what the caller can mention in a channel
      description: Matches the start of a username or nickname, and any part of a role name.
      parameters:
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: The suggestions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MentionSuggestions' }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/search:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    get:
      operationId: searchServer
      tags: [search]
      summary: Search the visible channels of a server, newest first, 50 a page
      parameters:
        - $ref: '#/components/parameters/MessageQuery'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page. Open a result with the `around` parameter of its channel.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Failure' }
  /channels/{channelId}/search:
    parameters:
      - $ref: '#/components/parameters/ChannelId'
    get:
      operationId: searchChannel
      tags: [search]
      summary: Search one DM, group or channel, newest first, 50 a page
      parameters:
        - $ref: '#/components/parameters/MessageQuery'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Failure' }
  /me/read-states:
    get:
      operationId: listReadStates
      tags: [unread]
      summary: Get the read state of every text channel, ticket, match room, DM and group of the caller
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadSummary' }
        default: { $ref: '#/components/responses/Failure' }
  /channels/{channelId}/read-state:
    parameters:
      - $ref: '#/components/parameters/ChannelId'
    get:
      operationId: getReadState
      tags: [unread]
      summary: Get the read state of one channel
      responses:
        '200':
          description: The read state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReadState' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: markRead
      tags: [unread]
      summary: Mark a channel as read up to a message
      description: The read sequence never decreases. A change sends `read-state:update` to the caller's devices.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadStateUpdate' }
      responses:
        '200':
          description: The read state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReadState' }
        default: { $ref: '#/components/responses/Failure' }
  /channels/{channelId}/notification-level:
    parameters:
      - $ref: '#/components/parameters/ChannelId'
    put:
      operationId: setChannelNotificationLevel
      tags: [unread]
      summary: Choose which messages of a channel, DM or group notify the caller
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationLevelUpdate' }
      responses:
        '204': { description: The level is stored. }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/notification-level:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    put:
      operationId: setServerNotificationLevel
      tags: [unread]
      summary: Choose which messages of a server notify the caller
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationLevelUpdate' }
      responses:
        '204': { description: The level is stored. }
        default: { $ref: '#/components/responses/Failure' }
  /config:
    get:
      operationId: getConfig
      tags: [config]
      summary: Report which optional services are configured
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BackendConfig' }
        default: { $ref: '#/components/responses/Failure' }
  /me/push-token:
    put:
      operationId: setPushToken
      tags: [push]
      summary: Set the push token of the caller's device
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenUpdate' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /relationships:
    get:
      operationId: listRelationships
      tags: [friend]
      summary: List the caller's friends, requests and blocked users
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RelationshipList' }
        default: { $ref: '#/components/responses/Failure' }
  /friends:
    post:
      operationId: addFriend
      tags: [friend]
      summary: Send a friend request, or accept the one that the user has sent
      description: |
        A block by either user gives `user_unavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FriendRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RelationshipList' }
        default: { $ref: '#/components/responses/Failure' }
  /friends/{userId}:
    parameters:
      - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    delete:
      operationId: removeFriend
      tags: [friend]
      summary: End a friendship, or decline or withdraw a request
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RelationshipList' }
        default: { $ref: '#/components/responses/Failure' }
  /blocks/{userId}:
    parameters:
      - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: blockUser
      tags: [friend]
      summary: Block a user, which ends a friendship or a request
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RelationshipList' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unblockUser
      tags: [friend]
      summary: Unblock a user
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RelationshipList' }
        default: { $ref: '#/components/responses/Failure' }
  /dms:
    get:
      operationId: listThreads
      tags: [dm]
      summary: List the caller's DMs and groups, most recently active first
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DMThreadList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: openThread
      tags: [dm]
      summary: Get or create the DM with one user, or create a group with several
      description: |
        A DM needs a friendship, or a shared server or match and the consent of `dmPolicy`. A group takes only friends.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DMThreadCreation' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DMThread' }
        default: { $ref: '#/components/responses/Failure' }
  /dms/{channelId}:
    parameters:
      - { name: channelId, in: path, required: true, schema: { type: string, format: uuid } }
    patch:
      operationId: renameGroup
      tags: [dm]
      summary: Rename a group
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GroupUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DMThread' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: leaveGroup
      tags: [dm]
      summary: Leave a group
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /dms/{channelId}/members:
    parameters:
      - { name: channelId, in: path, required: true, schema: { type: string, format: uuid } }
    post:
      operationId: addGroupMembers
      tags: [dm]
      summary: Add friends to a group
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GroupAddition' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DMThread' }
        default: { $ref: '#/components/responses/Failure' }
  /dms/{channelId}/call:
    parameters:
      - { name: channelId, in: path, required: true, schema: { type: string, format: uuid } }
    post:
      operationId: startCall
      tags: [call]
      summary: Start a call, unless one is active
      description: |
        Then join the voice room of the thread. Joining that room also answers the call.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CallCreation' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: declineCall
      tags: [call]
      summary: Stop the ringing on all devices of the caller
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Failure' }
  /games:
    get:
      operationId: listGames
      tags: [matchmaking]
      summary: List the games and regions that can be queued for
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GameCatalogue' }
        default: { $ref: '#/components/responses/Failure' }
  /matchmaking:
    get:
      operationId: getMatchmaking
      tags: [matchmaking]
      summary: Get the caller's latest ticket and open match
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MatchmakingState' }
        default: { $ref: '#/components/responses/Failure' }
  /matchmaking/ticket:
    put:
      operationId: joinQueue
      tags: [matchmaking]
      summary: Join the queue, replacing a queued ticket
      description: |
        Repeating `clientId` creates no second ticket. The ticket can be matched at once.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketCreation' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MatchmakingState' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: leaveQueue
      tags: [matchmaking]
      summary: Cancel the queued ticket
      description: |
        A ticket that was matched or expired first keeps that outcome.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MatchmakingState' }
        default: { $ref: '#/components/responses/Failure' }
  /matches/{matchId}:
    parameters:
      - { name: matchId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getMatch
      tags: [matchmaking]
      summary: Get one of the caller's open matches
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Match' }
        default: { $ref: '#/components/responses/Failure' }
  /quests:
    get:
      operationId: listQuests
      tags: [quest]
      summary: List the current quests with the progress of the caller
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestBoard' }
        default: { $ref: '#/components/responses/Failure' }
  /quests/{questId}/claim:
    parameters:
      - { name: questId, in: path, required: true, schema: { type: string } }
    post:
      operationId: claimQuest
      tags: [quest]
      summary: Claim the reward of a completed quest
      description: |
        A repeated claim succeeds and pays nothing.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestBoard' }
        default: { $ref: '#/components/responses/Failure' }
  /shop:
    get:
      operationId: getShop
      tags: [shop]
      summary: List the cosmetics with what the caller owns
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Shop' }
        default: { $ref: '#/components/responses/Failure' }
  /shop/{cosmeticId}/purchase:
    parameters:
      - { name: cosmeticId, in: path, required: true, schema: { type: string } }
    post:
      operationId: buyCosmetic
      tags: [shop]
      summary: Buy a cosmetic with tokens
      description: |
        Buying an owned cosmetic succeeds and costs nothing.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Shop' }
        default: { $ref: '#/components/responses/Failure' }
  /shop/{cosmeticId}/equipment:
    parameters:
      - { name: cosmeticId, in: path, required: true, schema: { type: string } }
    put:
      operationId: equipCosmetic
      tags: [shop]
      summary: Equip an owned cosmetic in place of the one of its type
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unequipCosmetic
      tags: [shop]
      summary: Unequip a cosmetic
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/voice-rooms:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    get:
      operationId: listVoiceRooms
      tags: [voice]
      summary: List the rooms of the voice channels that the caller can view
      description: A channel that nobody has joined yet has no room.
      responses:
        '200':
          description: The rooms.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VoiceRoomList' }
        default: { $ref: '#/components/responses/Failure' }
  /me/voice-volumes/{userId}:
    parameters:
      - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: setVoiceVolume
      tags: [voice]
      summary: Set how loud the caller hears a user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VoiceVolumeUpdate' }
      responses:
        '204': { description: The volume is stored. }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/icon:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    put:
      operationId: setServerIcon
      tags: [server]
      summary: Replace the icon
      description: |
        Requires `manageServer`. The body is the bytes of a JPEG, PNG, GIF or WebP image of at most 10 MiB
        (`payload_too_large`) and 50 megapixels (`image_too_large`); anything else gives `invalid_image`.
        It is cropped to a square. For a new server, call this after creating it.
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary, maxLength: 10485760 }
      responses:
        '200':
          description: The server.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Server' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteServerIcon
      tags: [server]
      summary: Remove the icon
      description: |
        Requires `manageServer`.
      responses:
        '200':
          description: The server.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Server' }
        default: { $ref: '#/components/responses/Failure' }
  /icons/{iconId}:
    parameters:
      - { name: iconId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getIcon
      tags: [server]
      summary: Download the image at an `iconUrl` or an `avatarUrl`
      security: []
      responses:
        '200':
          description: A 256 by 256 pixel image that never changes.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content:
            image/png:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/owner:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    put:
      operationId: transferServer
      tags: [server]
      summary: Make another member the owner
      description: |
        Only the owner.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ServerTransfer' }
      responses:
        '200':
          description: The server.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Server' }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/leave:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    post:
      operationId: leaveServer
      tags: [server]
      summary: Leave a server
      description: |
        The owner gets `owner_cannot_leave`.
      responses:
        '204': { description: The change is stored. }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/invites/{code}:
    parameters:
      - $ref: '#/components/parameters/ServerId'
      - $ref: '#/components/parameters/InviteCode'
    delete:
      operationId: revokeInvite
      tags: [server]
      summary: Revoke an invite
      description: |
        Another member's invite requires `manageServer`.
      responses:
        '204': { description: The change is stored. }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/audit-actors:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    get:
      operationId: listAuditActors
      tags: [audit]
      summary: List the users who have audit entries, by username
      description: |
        Requires `viewAuditLog`. At most 200.
      responses:
        '200':
          description: The actors.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserList' }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/categories:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    post:
      operationId: createCategory
      tags: [channel]
      summary: Create a category, after the others
      description: |
        Requires `manageChannels`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CategoryInput' }
      responses:
        '201':
          description: The category.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Category' }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/categories/{categoryId}:
    parameters:
      - $ref: '#/components/parameters/ServerId'
      - $ref: '#/components/parameters/CategoryId'
    patch:
      operationId: updateCategory
      tags: [channel]
      summary: Rename a category
      description: |
        Requires `manageChannels`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CategoryInput' }
      responses:
        '200':
          description: The category.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Category' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteCategory
      tags: [channel]
      summary: Delete a category
      description: |
        Requires `manageChannels`. Its channels remain, without a category.
      responses:
        '204': { description: The change is stored. }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/channels:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    post:
      operationId: createChannel
      tags: [channel]
      summary: Create a channel, last in its category
      description: |
        Requires `manageChannels`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChannelCreation' }
      responses:
        '201':
          description: The channel.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Channel' }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/channel-order:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    put:
      operationId: reorderChannels
      tags: [channel]
      summary: Reorder the categories and channels in one transaction
      description: |
        Requires `manageChannels`. The body lists exactly the categories and the text and voice channels of
        `Server`; any other set gives `order_outdated`. Hidden channels keep their category.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChannelOrder' }
      responses:
        '200':
          description: The server.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Server' }
        default: { $ref: '#/components/responses/Failure' }
  /channels/{channelId}:
    parameters:
      - $ref: '#/components/parameters/ChannelId'
    patch:
      operationId: updateChannel
      tags: [channel]
      summary: Change the name, topic or slow mode of a text or voice channel
      description: |
        Requires `manageChannels` in the channel. `manageMessages` there suffices for `slowModeSec` alone.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChannelUpdate' }
      responses:
        '200':
          description: The channel.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Channel' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteChannel
      tags: [channel]
      summary: Delete a text or voice channel and its messages
      description: |
        Requires `manageChannels` in the channel. Deleting the ticket panel channel turns tickets off.
      responses:
        '204': { description: The change is stored. }
        default: { $ref: '#/components/responses/Failure' }
  /channels/{channelId}/overrides:
    parameters:
      - $ref: '#/components/parameters/ChannelId'
    get:
      operationId: listOverrides
      tags: [channel]
      summary: List the overrides of a channel
      description: |
        Requires `manageRoles` in the channel.
      responses:
        '200':
          description: The overrides.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OverrideList' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateOverrides
      tags: [channel]
      summary: Replace the overrides of several targets in one transaction
      description: |
        Requires `manageRoles` in the channel. Each target must be @everyone or below the caller (`rank_too_low`),
        and the caller must hold in the channel every permission that changes (`permission_not_held`).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OverridesUpdate' }
      responses:
        '204': { description: The change is stored. }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/roles:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    post:
      operationId: createRole
      tags: [role]
      summary: Create a role, directly above @everyone
      description: |
        Requires `manageRoles`, and every permission that it grants (`permission_not_held`).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RoleCreation' }
      responses:
        '201':
          description: The role.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Role' }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/roles/{roleId}:
    parameters:
      - $ref: '#/components/parameters/ServerId'
      - $ref: '#/components/parameters/RoleId'
    patch:
      operationId: updateRole
      tags: [role]
      summary: Change a role
      description: |
        Requires `manageRoles`, a role below the caller (`rank_too_low`), and every permission that changes
        (`permission_not_held`). Only the permissions of @everyone can change.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RoleUpdate' }
      responses:
        '200':
          description: The role.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Role' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteRole
      tags: [role]
      summary: Delete a role other than @everyone
      description: |
        Requires `manageRoles` and a role below the caller. Deleting the staff role turns tickets off.
      responses:
        '204': { description: The change is stored. }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/role-order:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    put:
      operationId: reorderRoles
      tags: [role]
      summary: Reorder the roles
      description: |
        Requires `manageRoles`. A role that is not `isManageable` must keep its index (`rank_too_low`).
        A list that is not exactly the current roles gives `order_outdated`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RoleOrder' }
      responses:
        '200':
          description: The server.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Server' }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/members:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    get:
      operationId: listMembers
      tags: [member]
      summary: List or search the members by join time, 50 a page
      description: |
        Open to every member. `search` matches part of a username or a nickname.
      parameters:
        - $ref: '#/components/parameters/Search'
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/MemberSort' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberPage' }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
  /servers/{serverId}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/ServerId'
      - $ref: '#/components/parameters/UserId'
    get:
      operationId: getMember
      tags: [member]
      summary: Get a member and what the caller may do to them
      description: |
        A user who has left gives `member_not_found`, as on every route of a member.
      responses:
        '200':
          description: The member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberDetail' }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
    patch:
      operationId: updateMember
      tags: [member]
      summary: Set or clear a nickname
      description: |
        Requires the `setNickname` action.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberUpdate' }
      responses:
        '200':
          description: The member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/members/{userId}/roles/{roleId}:
    parameters:
      - $ref: '#/components/parameters/ServerId'
      - $ref: '#/components/parameters/UserId'
      - $ref: '#/components/parameters/RoleId'
    put:
      operationId: assignRole
      tags: [role]
      summary: Give a role to a member
      description: |
        Requires the `manageRoles` action and a role that `isAssignable`.
      responses:
        '204': { description: The change is stored. }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
    delete:
      operationId: unassignRole
      tags: [role]
      summary: Take a role from a member
      description: |
        Requires the `manageRoles` action and a role that `isAssignable`.
      responses:
        '204': { description: The change is stored. }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
  /servers/{serverId}/members/{userId}/warnings:
    parameters:
      - $ref: '#/components/parameters/ServerId'
      - $ref: '#/components/parameters/UserId'
    get:
      operationId: listWarnings
      tags: [moderation]
      summary: List a user's warnings, newest first, 50 a page
      description: |
        Requires `moderateMembers`, except for the caller's own, which omit the moderator.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WarningPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: warnMember
      tags: [moderation]
      summary: Warn a member
      description: |
        Requires the `warn` action. The reason must not be empty (`invalid_reason`).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ModerationRequest' }
      responses:
        '204': { description: The change is stored. }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
  /servers/{serverId}/members/{userId}/mute:
    parameters:
      - $ref: '#/components/parameters/ServerId'
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: muteMember
      tags: [moderation]
      summary: Mute a member, or change the end of their mute
      description: |
        Requires the `mute` action. An administrator gives `administrator_not_mutable`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MuteRequest' }
      responses:
        '204': { description: The change is stored. }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
    delete:
      operationId: unmuteMember
      tags: [moderation]
      summary: End a mute
      description: |
        Requires the `unmute` action.
      responses:
        '204': { description: The change is stored. }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
  /servers/{serverId}/members/{userId}/kick:
    parameters:
      - $ref: '#/components/parameters/ServerId'
      - $ref: '#/components/parameters/UserId'
    post:
      operationId: kickMember
      tags: [moderation]
      summary: Remove a member, who can rejoin by invite
      description: |
        Requires the `kick` action.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ModerationRequest' }
      responses:
        '204': { description: The change is stored. }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
  /servers/{serverId}/bans:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    get:
      operationId: listBans
      tags: [moderation]
      summary: List or search the bans, newest first, 50 a page
      description: |
        Requires `banMembers`.
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BanPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: banUsers
      tags: [moderation]
      summary: Ban one or more users in one transaction
      description: |
        Requires `banMembers`. If one is not below the caller, nobody is banned (`rank_too_low`). A user who
        has already left can be banned; one who is already banned keeps the first ban.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BanRequest' }
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BanResult' }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
  /servers/{serverId}/bans/{userId}:
    parameters:
      - $ref: '#/components/parameters/ServerId'
      - $ref: '#/components/parameters/UserId'
    delete:
      operationId: unbanUser
      tags: [moderation]
      summary: Lift a ban
      description: |
        Requires `banMembers`. Repeating it succeeds.
      responses:
        '204': { description: The change is stored. }
        default: { $ref: '#/components/responses/Failure' }
      security: [{ accessToken: [] }, { botToken: [] }]
  /me/notices:
    get:
      operationId: listNotices
      tags: [moderation]
      summary: List the caller's unacknowledged moderation notices
      description: |
        The oldest 50, oldest first. Fetch it after each `connect`; `notice:new` delivers later ones.
      responses:
        '200':
          description: The notices.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NoticeList' }
        default: { $ref: '#/components/responses/Failure' }
  /me/notices/{noticeId}:
    parameters:
      - $ref: '#/components/parameters/NoticeId'
    delete:
      operationId: acknowledgeNotice
      tags: [moderation]
      summary: Acknowledge a notice
      description: |
        Repeating it succeeds.
      responses:
        '204': { description: The change is stored. }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/ticket-config:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    put:
      operationId: setTicketConfig
      tags: [ticket]
      summary: Turn tickets on, or change their settings
      description: |
        Requires `manageServer`. The panel is a text channel and the staff role is not @everyone. Open tickets
        that the caller can view move to a new staff role.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketConfig' }
      responses:
        '200':
          description: The server.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Server' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteTicketConfig
      tags: [ticket]
      summary: Turn tickets off
      description: |
        Requires `manageServer`. Open tickets stay open.
      responses:
        '200':
          description: The server.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Server' }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/tickets:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    post:
      operationId: openTicket
      tags: [ticket]
      summary: Open a ticket, or return the caller's open one
      description: |
        The caller must be able to view the panel channel (`tickets_disabled`). A muted member gets `muted`.
        The new channel appears in `Server.channels` of the opener, the staff role and administrators.
      responses:
        '200':
          description: The ticket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Failure' }
  /channels/{channelId}/ticket:
    parameters:
      - $ref: '#/components/parameters/ChannelId'
    delete:
      operationId: closeTicket
      tags: [ticket]
      summary: Close a ticket, deleting its channel and messages
      description: |
        Open to everyone who can view the channel. They receive `ticket:closed`.
      responses:
        '204': { description: The change is stored. }
        default: { $ref: '#/components/responses/Failure' }
  /server-imports/preview:
    post:
      operationId: previewImport
      tags: [serverimport]
      summary: Describe what importing a template link would create
      description: |
        Fails with `template_link_invalid`, `template_link_is_invite`, `template_not_found`,
        `template_rate_limited` (with `retryAfterMs`), `template_timeout`, `template_unreachable`,
        `template_malformed` (the reply is not a template) or `template_too_large` (with `limit`).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportPreviewRequest' }
      responses:
        '200':
          description: The preview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportSummary' }
        default: { $ref: '#/components/responses/Failure' }
  /server-imports:
    post:
      operationId: importServer
      tags: [serverimport]
      summary: Create a server from a template link in one transaction
      description: |
        Fails like the preview and like creating a server. A failure leaves nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportRequest' }
      responses:
        '201':
          description: The server and what was imported.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/Failure' }
  /reports:
    get:
      operationId: listReports
      tags: [report]
      summary: List the caller's reports, newest first
      description: '`report:update` announces a change of status.'
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createReport
      tags: [report]
      summary: Report another user, a message that the caller can see, or a server of which the caller is a member
      description: Repeating an open report returns it. The reported person never learns who reported them.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportCreation' }
      responses:
        '201':
          description: The report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/social:
    post:
      operationId: startSocialSignIn
      tags: [socialsignin]
      summary: Start a sign-in with one of the `signInProviders` of the configuration
      description: An unknown provider gives `not_found`, and an unreachable one `provider_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SocialSignInStart' }
      responses:
        '200':
          description: The flow to open in the system browser.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BrowserFlow' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/social/verify:
    post:
      operationId: verifySocialSignIn
      tags: [socialsignin]
      summary: Exchange the result of a browser flow for a session, creating the account on first use
      description: |
        Fails with `authorization_expired` (an unknown, used or expired code, or a wrong verifier),
        `authorization_failed`, `provider_unavailable` or `email_not_verified`. `account_suspended` and
        `account_deleted` are as in `POST /auth/verify`, and do not use up the code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SocialSignInVerification' }
      responses:
        '200':
          description: The new session and its account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Failure' }
  /me/deletion:
    get:
      operationId: previewAccountDeletion
      tags: [account]
      summary: Describe what deleting the account now would do
      responses:
        '200':
          description: The preview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionPreview' }
        default: { $ref: '#/components/responses/Failure' }
  /me/export:
    post:
      operationId: createDataExport
      tags: [account]
      summary: Create a short-lived URL that downloads the caller's data
      responses:
        '201':
          description: The URL, to be opened in the system browser.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DataExport' }
        default: { $ref: '#/components/responses/Failure' }
  /exports/{exportToken}:
    parameters:
      - { name: exportToken, in: path, required: true, schema: { type: string, maxLength: 64 } }
    get:
      operationId: downloadDataExport
      tags: [account]
      summary: Download the `url` of a data export
      description: Gives `not_found` once the URL has expired or the device that created it is signed out.
      security: []
      responses:
        '200':
          description: A ZIP archive of JSON files and the user's uploads.
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /me/avatar:
    put:
      operationId: setAvatar
      tags: [user]
      summary: Replace the caller's avatar
      description: The body and its errors are those of `PUT /servers/{serverId}/icon`.
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary, maxLength: 10485760 }
      responses:
        '200':
          description: The account, with the new `appearance.avatarUrl`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAvatar
      tags: [user]
      summary: Remove the caller's avatar
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
  /users/{userId}:
    parameters:
      - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getProfile
      tags: [user]
      summary: Get a user's profile as the caller may see it
      description: It also serves the caller, bots and erased accounts. An unknown id gives `not_found`.
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Failure' }
  /me/devices:
    get:
      operationId: listDevices
      tags: [auth]
      summary: List the signed-in devices, the caller's first and then the most recently active
      responses:
        '200':
          description: At most 100 devices.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceList' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: signOutOtherDevices
      tags: [auth]
      summary: Sign out every device except the caller's
      responses:
        '204': { description: 'Their tokens are refused, and their sockets closed.' }
        default: { $ref: '#/components/responses/Failure' }
  /me/devices/{deviceId}:
    parameters:
      - { name: deviceId, in: path, required: true, schema: { type: string, format: uuid } }
    delete:
      operationId: signOutDevice
      tags: [auth]
      summary: Sign out one of the caller's devices
      responses:
        '204': { description: The device is signed out or was not among the caller's. }
        default: { $ref: '#/components/responses/Failure' }
  /me/linked-accounts:
    get:
      operationId: listLinkedAccounts
      tags: [linkedaccount]
      summary: List the caller's linked accounts
      responses:
        '200':
          description: At most one per provider.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkedAccountList' }
        default: { $ref: '#/components/responses/Failure' }
  /me/linked-accounts/{provider}/authorization:
    parameters:
      - { name: provider, in: path, required: true, schema: { $ref: '#/components/schemas/LinkProvider' } }
    post:
      operationId: startAccountLink
      tags: [linkedaccount]
      summary: Start linking an account at one of the `linkProviders` of the configuration
      description: A provider that is not configured gives `not_found`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountLinkStart' }
      responses:
        '200':
          description: The flow to open in the system browser.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BrowserFlow' }
        default: { $ref: '#/components/responses/Failure' }
  /me/linked-accounts/{provider}:
    parameters:
      - { name: provider, in: path, required: true, schema: { $ref: '#/components/schemas/LinkProvider' } }
    put:
      operationId: linkAccount
      tags: [linkedaccount]
      summary: Finish linking with the result of the browser flow, replacing an earlier link
      description: |
        Only the user who started the flow can finish it. Fails with `authorization_expired`,
        `authorization_failed`, `provider_unavailable`, or `account_already_linked` when another user
        has linked that account.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BrowserFlowResult' }
      responses:
        '200':
          description: The linked account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkedAccount' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unlinkAccount
      tags: [linkedaccount]
      summary: Disconnect an account and delete its tokens
      responses:
        '204': { description: The account is disconnected or was not linked. }
        default: { $ref: '#/components/responses/Failure' }
  /bots:
    get:
      operationId: listOwnBots
      tags: [bot]
      summary: List the caller's bots, newest first
      responses:
        '200':
          description: At most 25 bots.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnBotList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createBot
      tags: [bot]
      summary: Create a bot
      description: |
        Fails with `invalid_name`, `invalid_description` or `bot_limit_reached`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BotCreation' }
      responses:
        '201':
          description: The bot, and the token of a code bot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BotCreationResult' }
        default: { $ref: '#/components/responses/Failure' }
  /bots/{botId}:
    parameters:
      - $ref: '#/components/parameters/BotId'
    get:
      operationId: getOwnBot
      tags: [bot]
      summary: Get one of the caller's bots
      responses:
        '200':
          description: The bot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnBot' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateBot
      tags: [bot]
      summary: Change one of the caller's bots
      description: |
        A flow bot can be public only after its first publication (`bot_not_published`).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BotUpdate' }
      responses:
        '200':
          description: The updated bot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnBot' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteBot
      tags: [bot]
      summary: Delete a bot and remove it from every server
      description: |
        Its messages remain.
      responses:
        '204': { description: The bot is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /bots/{botId}/token:
    parameters:
      - $ref: '#/components/parameters/BotId'
    post:
      operationId: rotateBotToken
      tags: [bot]
      summary: Replace the token of a code bot
      description: |
        The previous token stops working and its sockets close.
      responses:
        '200':
          description: The new token. It cannot be read again.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BotToken' }
        default: { $ref: '#/components/responses/Failure' }
  /bots/{botId}/flow:
    parameters:
      - $ref: '#/components/parameters/BotId'
    get:
      operationId: getFlowDraft
      tags: [bot]
      summary: Get the draft of a flow bot
      responses:
        '200':
          description: The draft.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FlowDraft' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: saveFlowDraft
      tags: [bot]
      summary: Replace the draft of a flow bot
      description: |
        A draft with problems is saved too. Servers keep running the version that they accepted.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Flow' }
      responses:
        '200':
          description: The draft with its problems.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FlowDraft' }
        default: { $ref: '#/components/responses/Failure' }
  /bots/{botId}/flow/test:
    parameters:
      - $ref: '#/components/parameters/BotId'
    post:
      operationId: testFlow
      tags: [bot]
      summary: Run a flow without changing or sending anything
      description: |
        A flow with problems gives `flow_invalid` with `problems`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FlowTestRequest' }
      responses:
        '200':
          description: The blocks that would run.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FlowTestResult' }
        default: { $ref: '#/components/responses/Failure' }
  /bots/{botId}/flow/versions:
    parameters:
      - $ref: '#/components/parameters/BotId'
    get:
      operationId: listFlowVersions
      tags: [bot]
      summary: List the 20 newest published versions
      description: |
        To restore one, save its `flow` as the draft.
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FlowVersionList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: publishFlow
      tags: [bot]
      summary: Save a flow as the draft and publish it
      description: |
        A flow with problems gives `flow_invalid` with `problems`. An unchanged flow keeps its version. The
        version takes effect at once in the servers that the caller manages, unless it needs a new
        permission, role or channel there. Other servers keep theirs until a manager repeats `installBot`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Flow' }
      responses:
        '200':
          description: The published version.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FlowPublication' }
        default: { $ref: '#/components/responses/Failure' }
  /bots/{botId}/runs:
    parameters:
      - $ref: '#/components/parameters/BotId'
    get:
      operationId: listFlowRuns
      tags: [bot]
      summary: List the runs of the last 7 days, newest first, 50 a page
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FlowRunPage' }
        default: { $ref: '#/components/responses/Failure' }
  /bot-directory:
    get:
      operationId: listBotDirectory
      tags: [bot]
      summary: List the ready-made bots and the public bots
      description: |
        Ready-made bots come first, in the caller's language, then the 50 most installed public bots that
        match `search` in their name or description.
      parameters:
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: The matching bots.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BotList' }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/bots:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    get:
      operationId: listBotInstallations
      tags: [bot]
      summary: List the bots of a server, oldest first
      description: |
        Requires `manageServer`.
      responses:
        '200':
          description: At most 25 bots.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BotInstallationList' }
        default: { $ref: '#/components/responses/Failure' }
  /servers/{serverId}/bots/{botId}:
    parameters:
      - $ref: '#/components/parameters/ServerId'
      - $ref: '#/components/parameters/BotId'
    get:
      operationId: getBotConsent
      tags: [bot]
      summary: Get what adding, updating or configuring a bot would grant
      description: |
        Requires `manageServer`. `botId` is a bot of the directory, one of the caller's, or one that the
        server has. An unpublished flow bot gives `bot_not_published`.
      responses:
        '200':
          description: The content of the consent screen.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BotConsent' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: installBot
      tags: [bot]
      summary: Add a bot, or update and configure one that the server has
      description: |
        Requires `manageServer`, and a role unless the caller is the owner (`rank_too_low`). The bot gets a
        role of its own with `permissions`, directly above the roles that it hands out. It gets nothing in a
        channel that the caller lacks there. Fails with `permission_not_held`, `bot_outdated`, `bot_banned`,
        `bot_limit_reached` or `role_limit_reached`. Members get `server:update`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BotInstallationRequest' }
      responses:
        '200':
          description: The installation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BotInstallation' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: uninstallBot
      tags: [bot]
      summary: Remove a bot and its role from a server
      description: |
        Requires `manageServer`. Kicking or banning the bot removes it too. Repeating it succeeds.
      responses:
        '204': { description: The bot is removed. }
        default: { $ref: '#/components/responses/Failure' }
  /channels/{channelId}/commands:
    parameters:
      - $ref: '#/components/parameters/ChannelId'
    get:
      operationId: listChannelCommands
      tags: [bot]
      summary: List the commands of the bots that can view a channel
      description: |
        Sorted by name. Empty in a ticket and outside servers. Refetch on `server:update`.
      responses:
        '200':
          description: The commands.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChannelCommandList' }
        default: { $ref: '#/components/responses/Failure' }
  /channels/{channelId}/interactions:
    parameters:
      - $ref: '#/components/parameters/ChannelId'
    post:
      operationId: createInteraction
      tags: [bot]
      summary: Run a command, press a button or choose from a menu
      description: |
        A command requires `sendMessages` and is not stored as a message. A button or a menu requires only a
        view of its message, and no mute. A command or component that is missing or disabled, or whose bot
        has left, gives `interaction_unavailable`. Show the interaction as pending until `interaction:end`,
        which can arrive before this response; after `interactionTimeoutMs` the bot did not respond.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InteractionRequest' }
      responses:
        '204': { description: The bot has been told. }
        default: { $ref: '#/components/responses/Failure' }
  /bot:
    get:
      operationId: getCurrentBot
      tags: [bot]
      summary: Get the bot of the token
      security: [{ botToken: [] }]
      responses:
        '200':
          description: The bot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bot' }
        default: { $ref: '#/components/responses/Failure' }
  /bot/commands:
    put:
      operationId: setBotCommands
      tags: [bot]
      summary: Replace the commands of the bot of the token
      security: [{ botToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BotCommandList' }
      responses:
        '204': { description: The composer suggests them. }
        default: { $ref: '#/components/responses/Failure' }
  /bot/interactions/{interactionId}/response:
    parameters:
      - $ref: '#/components/parameters/InteractionId'
    post:
      operationId: respondToInteraction
      tags: [bot]
      summary: End an interaction, with or without a private reply
      description: |
        Works once, within 15 minutes of `interaction:new`; otherwise `not_found`.
      security: [{ botToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InteractionResponse' }
      responses:
        '204': { description: The member has been told. }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }
    botToken:
      type: http
      scheme: bearer
      description: The token of a code bot. It opens only the operations that list it, and `BotClientEvents`.
  parameters:
    ServerId: { name: serverId, in: path, required: true, schema: { type: string, format: uuid } }
    ChannelId: { name: channelId, in: path, required: true, schema: { type: string, format: uuid } }
    MessageId: { name: messageId, in: path, required: true, schema: { type: string, format: uuid } }
    AttachmentId: { name: attachmentId, in: path, required: true, schema: { type: string, format: uuid } }
    CategoryId: { name: categoryId, in: path, required: true, schema: { type: string, format: uuid } }
    RoleId: { name: roleId, in: path, required: true, schema: { type: string, format: uuid } }
    UserId: { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    NoticeId: { name: noticeId, in: path, required: true, schema: { type: string, format: uuid } }
    Search:
      name: search
      in: query
      description: Compared ignoring case, surrounding white space and a leading `@`.
      schema: { type: string, maxLength: 100 }
    MessageQuery:
      name: query
      in: query
      required: true
      description: |
        Words separated by white space. A result contains every word, also inside a longer word,
        ignoring case and the accents of Latin letters. No character has a special meaning. A blank
        query gives an empty page.
      schema: { type: string, maxLength: 100 }
    InviteCode:
      name: code
      in: path
      required: true
      description: Letters and digits, compared ignoring case.
      schema: { type: string }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string }
    BotId: { name: botId, in: path, required: true, schema: { type: string, format: uuid } }
    InteractionId: { name: interactionId, in: path, required: true, schema: { type: string, format: uuid } }
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: 'Technical English. Clients translate `code`.' }
        limit: { type: integer, description: The limit that the request exceeded. }
        retryAfterMs: { type: integer, description: 'Present with `rate_limited`, `slow_mode` and `template_rate_limited`.' }
        endsAt:
          type: string
          format: date-time
          description: The end of the suspension with `account_suspended`, and of the grace period with `account_deleted`.
        problems: { type: array, items: { $ref: '#/components/schemas/FlowProblem' }, description: Present with `flow_invalid`., x-go-type-skip-optional-pointer: true }
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_text
        - payload_too_large
        - unauthorized
        - forbidden
        - not_found
        - rate_limited
        - internal
        - unavailable
        - invalid_email
        - code_incorrect
        - code_expired
        - invalid_username
        - username_taken
        - username_required
        - invalid_server_name
        - server_limit_reached
        - server_full
        - invite_not_found
        - invite_expired
        - invalid_player_name
        - quest_incomplete
        - insufficient_tokens
        - invites_paused
        - banned
        - muted
        - slow_mode
        - rank_too_low
        - permission_not_held
        - administrator_not_mutable
        - owner_cannot_leave
        - member_not_found
        - order_outdated
        - invalid_name
        - invalid_topic
        - invalid_reason
        - invalid_mute_end
        - invalid_image
        - image_too_large
        - channel_limit_reached
        - category_limit_reached
        - role_limit_reached
        - override_limit_reached
        - tickets_disabled
        - template_link_invalid
        - template_link_is_invite
        - template_not_found
        - template_rate_limited
        - template_timeout
        - template_unreachable
        - template_malformed
        - template_too_large
        - user_not_found
        - user_unavailable
        - relationship_limit_reached
        - group_full
        - friends_only
        - voice_room_full
        - voice_expired
        - voice_replaced
        - message_empty
        - message_too_long
        - too_many_attachments
        - attachment_not_found
        - attachment_empty
        - unsupported_image
        - invalid_video
        - invalid_emoji
        - reaction_limit_reached
        - message_held
        - report_note_too_long
        - invalid_bio
        - invalid_status_text
        - account_suspended
        - account_deleted
        - authorization_denied
        - authorization_expired
        - authorization_failed
        - provider_unavailable
        - email_not_verified
        - account_already_linked
        - invalid_description
        - bot_limit_reached
        - bot_not_published
        - bot_outdated
        - bot_banned
        - bot_setting_missing
        - flow_invalid
        - flow_timeout
        - interaction_unavailable
    Limits:
      type: object
      description: Limits that both the backend and the app check. Each property has one value.
      required: [playerNameLength, voiceRoomSize, messageLength, serverNameLength, usernameMinLength, usernameMaxLength]
      properties:
        playerNameLength: { type: integer, enum: [64], x-enum-varnames: [MaxPlayerNameLength] }
        voiceRoomSize: { type: integer, enum: [10], x-enum-varnames: [MaxVoiceRoomSize] }
        messageLength: { type: integer, enum: [4000], x-enum-varnames: [MaxMessageLength] }
        serverNameLength: { type: integer, enum: [100], x-enum-varnames: [MaxServerNameLength] }
        usernameMinLength: { type: integer, enum: [3], x-enum-varnames: [MinUsernameLength] }
        usernameMaxLength: { type: integer, enum: [32], x-enum-varnames: [MaxUsernameLength] }
    Locale:
      type: string
      enum: [en, es, pt-BR, fr, de, it, nl, pl, cs, hu, ro, bg, el, hr, lt, sv, da, 'no', fi, tr, ru, uk, ar, he, hi, th, vi, id, ja, ko, zh-CN, zh-TW]
    Permission:
      type: string
      enum:
        - administrator
        - manageServer
        - manageChannels
        - manageRoles
        - viewAuditLog
        - createInvite
        - viewChannel
        - sendMessages
        - manageMessages
        - connect
        - speak
        - kickMembers
        - banMembers
        - moderateMembers
        - changeNickname
        - manageNicknames
        - attachFiles
        - addReactions
        - mentionEveryone

    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, description: Trimmed and compared ignoring case. }
        locale: { $ref: '#/components/schemas/Locale' }
    SignInVerification:
      type: object
      required: [email, code, deviceName]
      properties:
        email: { type: string }
        code: { type: string, description: Six digits. Spaces and hyphens are ignored. }
        deviceName: { type: string, maxLength: 200 }
        shouldRestore: { type: boolean, description: Restores the account if it is in its grace period., x-go-type-skip-optional-pointer: true }
    SignInResult:
      type: object
      required: [tokens, account]
      properties:
        tokens: { $ref: '#/components/schemas/TokenPair' }
        account: { $ref: '#/components/schemas/Account' }
    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string, description: Valid for 15 minutes. }
        refreshToken: { type: string }
    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string }

    Account:
      type: object
      description: The caller's own user.
      required: [id, email, locale, createdAt]
      properties:
        dmPolicy: { $ref: '#/components/schemas/DMPolicy' }
        chosenPresence: { $ref: '#/components/schemas/Presence' }
        id: { type: string, format: uuid }
        email: { type: string }
        appearance: { $ref: '#/components/schemas/Appearance' }
        username: { type: string, description: Absent until the user has chosen one. }
        locale: { $ref: '#/components/schemas/Locale' }
        createdAt: { type: string, format: date-time }
        disabledNotifications:
          type: array
          description: The categories that send no notification to any device. Absent when all do.
          items: { $ref: '#/components/schemas/NotificationCategory' }
          x-go-type-skip-optional-pointer: true
        bio: { type: string, description: As typed. Other users see it with profanity masked., x-go-type-skip-optional-pointer: true }
        statusText: { type: string, description: As typed. Other users see it with profanity masked., x-go-type-skip-optional-pointer: true }
    AccountUpdate:
      type: object
      properties:
        dmPolicy: { $ref: '#/components/schemas/DMPolicy' }
        chosenPresence: { $ref: '#/components/schemas/Presence' }
        username:
          type: string
          description: |
            3 to 32 ASCII letters, digits, `_` or `.`, unique ignoring case. Surrounding white space
            and a leading `@` are removed.
        locale: { $ref: '#/components/schemas/Locale' }
        disabledNotifications:
          type: array
          description: Replaces the list.
          uniqueItems: true
          items: { $ref: '#/components/schemas/NotificationCategory' }
        bio: { type: string, description: At most 190 code points (`invalid_bio`). It may have line breaks. Empty text removes it. }
        statusText: { type: string, description: One line of at most 128 code points (`invalid_status_text`). Empty text removes it. }
    User:
      type: object
      description: A user as other users see them.
      required: [id, username]
      properties:
        appearance: { $ref: '#/components/schemas/Appearance' }
        id: { type: string, format: uuid }
        username: { type: string }

    ServerCreation:
      type: object
      required: [clientId, name]
      properties:
        clientId:
          type: string
          format: uuid
          description: Chosen by the client. Repeating it returns the server that it created.
        name:
          type: string
          description: 1 to 100 code points, after white space is trimmed and collapsed.
    ServerSummary:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        iconUrl: { type: string, description: A path to append to the API URL. It needs no token. }
    ServerList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ServerSummary' } }
    Server:
      type: object
      required: [id, name, ownerId, memberCount, permissions, categories, channels, roles, ownRoleIds, createdAt, areInvitesPaused, filterLevel]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        ownerId: { type: string, format: uuid }
        memberCount: { type: integer }
        permissions:
          type: array
          description: The caller's effective permissions in the server.
          items: { $ref: '#/components/schemas/Permission' }
        categories:
          type: array
          description: In display order.
          items: { $ref: '#/components/schemas/Category' }
        channels:
          type: array
          description: In display order.
          items: { $ref: '#/components/schemas/Channel' }
        roles:
          type: array
          description: Highest first. The last one is @everyone.
          items: { $ref: '#/components/schemas/Role' }
        ownRoleIds:
          type: array
          description: The caller's roles, without @everyone.
          items: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        iconUrl: { type: string, description: A path to append to the API URL. It needs no token. }
        areInvitesPaused: { type: boolean }
        mutedUntil:
          type: string
          format: date-time
          description: 'While the caller is muted. Their channels lack `sendMessages`, `addReactions` and `speak` until then; no event marks the end, so refetch.'
        ticketConfig: { $ref: '#/components/schemas/TicketConfig' }
        activeInviteCount: { type: integer, description: Present with `manageServer`. }
        inviteChannelId: { type: string, format: uuid, description: 'Only from `redeemInvite`: the channel of the invite, if the caller can view it.' }
        filterLevel: { $ref: '#/components/schemas/FilterLevel' }
    Category:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    ChannelType:
      type: string
      description: A ticket channel holds messages like a text channel, has no category, and comes first.
      enum: [text, voice, ticket, match, dm, group]
    Channel:
      type: object
      required: [id, type, name, isPrivate, permissions, slowModeSec]
      properties:
        id: { type: string, format: uuid }
        categoryId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/ChannelType' }
        name: { type: string }
        isPrivate: { type: boolean, description: The @everyone override denies `viewChannel`. }
        permissions:
          type: array
          description: |
            The caller's effective permissions, limited to those that apply to a channel: `manageChannels`,
            `manageRoles`, `viewChannel`, `sendMessages`, `manageMessages`, `connect`, `speak`, `attachFiles`,
            `addReactions` and `mentionEveryone`.
          items: { $ref: '#/components/schemas/Permission' }
        topic: { type: string }
        slowModeSec:
          type: integer
          description: 0 means off. `manageMessages` in the channel exempts a member.
        nextSendAt:
          type: string
          format: date-time
          description: 'Present while slow mode makes the caller wait. After a send, add `slowModeSec` to its time.'
    Role:
      type: object
      required: [id, name, permissions, isManageable, isAssignable]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        color: { type: string, pattern: '^#[0-9A-F]{6}$' }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
        isManageable:
          type: boolean
          description: 'The caller can edit, move and delete it. @everyone has the id of the server; only its permissions change.'
        isAssignable:
          type: boolean
          description: 'It is manageable, is not @everyone, and grants nothing that the caller lacks.'
        botId: { type: string, format: uuid, description: The role belongs to this bot and is never assignable. }

    InviteCreation:
      type: object
      properties:
        expiresInSeconds: { type: integer, minimum: 60, maximum: 2592000, description: Absent means no expiry. }
        maxUses: { type: integer, minimum: 1, maximum: 1000, description: Absent means no limit. }
        channelId: { type: string, format: uuid, description: The text channel that the invite opens. It grants no access. }
    Invite:
      type: object
      required: [code, url, serverId, uses, creator]
      properties:
        code: { type: string }
        url: { type: string, description: 'The link to share: `PUBLIC_URL/invite/CODE`.' }
        serverId: { type: string, format: uuid }
        uses: { type: integer }
        maxUses: { type: integer }
        expiresAt: { type: string, format: date-time }
        creator: { $ref: '#/components/schemas/User' }
    InvitePreview:
      type: object
      required: [server, memberCount, inviter, isMember]
      properties:
        server: { $ref: '#/components/schemas/ServerSummary' }
        memberCount: { type: integer }
        inviter: { $ref: '#/components/schemas/User' }
        isMember: { type: boolean }

    AuditAction:
      type: string
      description: |
        The `AuditDetail` fields of each action; `?` marks an optional one. An entry with `targetUser` is marked `*`.
        - `server_create`, `server_import`: serverName. `server_rename`: serverName, previousName. `server_transfer`*.
        - `invite_create`: maxUses?, expiresAt?. `invite_revoke`* (its creator).
        - `category_create`, `category_delete`: categoryName. `category_rename`: categoryName, previousName.
        - `channel_create`, `channel_delete`, `channel_topic_update`: channelName. `channel_rename`: channelName,
          previousName. `slow_mode_update`: channelName, slowModeSec.
        - `override_update`: channelName, roleName or *, and the new override as allowed and denied.
        - `role_create`, `role_delete`: roleName. `role_update`: roleName, previousName?, and the permissions
          added as allowed and removed as denied. `role_assign`*, `role_unassign`*: roleName.
        - `nickname_update`*. `member_warn`*, `member_kick`*, `member_ban`*: reason?. `member_mute`*: reason?,
          expiresAt. `member_unmute`*. `member_unban`*. `message_delete`*: channelName.
        - `ticket_open`*, `ticket_close`* (the opener): channelName. The other actions have no fields.
      enum:
        - server_create
        - invite_create
        - message_delete
        - server_import
        - server_rename
        - server_icon_update
        - server_transfer
        - invite_revoke
        - invites_pause
        - invites_resume
        - category_create
        - category_rename
        - category_delete
        - channel_create
        - channel_rename
        - channel_topic_update
        - channel_delete
        - channel_reorder
        - slow_mode_update
        - override_update
        - role_create
        - role_update
        - role_delete
        - role_reorder
        - role_assign
        - role_unassign
        - nickname_update
        - member_warn
        - member_mute
        - member_unmute
        - member_kick
        - member_ban
        - member_unban
        - ticket_config_update
        - ticket_config_delete
        - ticket_open
        - ticket_close
        - filter_level_update
        - bot_install
        - bot_configure
        - bot_uninstall
    AuditDetail:
      type: object
      properties:
        serverName: { type: string }
        channelName: { type: string }
        maxUses: { type: integer }
        expiresAt: { type: string, format: date-time }
        categoryName: { type: string }
        roleName: { type: string }
        previousName: { type: string }
        reason: { type: string }
        slowModeSec: { type: integer }
        allowed: { type: array, items: { $ref: '#/components/schemas/Permission' } }
        denied: { type: array, items: { $ref: '#/components/schemas/Permission' } }
        filterLevel: { $ref: '#/components/schemas/FilterLevel' }
    AuditEntry:
      type: object
      required: [id, action, actor, targetId, detail, createdAt]
      properties:
        id: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/AuditAction' }
        actor: { $ref: '#/components/schemas/User' }
        targetId: { type: string, format: uuid }
        targetUser: { $ref: '#/components/schemas/User' }
        detail: { $ref: '#/components/schemas/AuditDetail' }
        createdAt: { type: string, format: date-time }
    AuditEntryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string, description: Absent on the last page. }

    Message:
      type: object
      required: [id, channelId, sequence, revision, clientId, author, content, createdAt]
      properties:
        call: { $ref: '#/components/schemas/CallEntry' }
        id: { type: string, format: uuid }
        channelId: { type: string, format: uuid }
        sequence:
          type: integer
          format: int64
          description: |
            Increases with each message of the channel, in commit order. A message that was held since
            it was sent gets a new sequence and `createdAt` when it is released.
        revision: { type: integer, description: 'Starts at 0 and increases with each edit, hold and release.' }
        clientId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/User' }
        content: { type: string }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
        deletedAt:
          type: string
          format: date-time
          description: Only in the reply to a repeated send of a deleted message; `content` is then empty.
        authorNickname: { type: string, description: The author's nickname in the server. }
        authorColor:
          type: string
          description: The colour of the author's highest role that has one.
        replyTo: { $ref: '#/components/schemas/ReplyPreview' }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        mentions: { $ref: '#/components/schemas/Mentions' }
        reactions: { $ref: '#/components/schemas/Reactions' }
        ownReactions: { $ref: '#/components/schemas/UserReactions' }
        filtered:
          type: boolean
          x-go-type-skip-optional-pointer: true
          description: |
            The message is held for review. Only its author receives it, and can only delete it. When an
            edit is held, the channel gets `message:delete` and then the author `message:new`. A release,
            and the reversal of a removal, arrive as `message:new` with a higher `revision`.
        components: { $ref: '#/components/schemas/MessageComponents' }
    MessagePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, description: Absent on the last page. }
        newerCursor:
          type: string
          description: Only on an `after` or `around` page, and absent when it reaches the newest message.
    MessageContent:
      type: string
      description: |
        1 to 4,000 code points, after CRLF becomes LF and surrounding white space is removed. It may be
        empty in a message with an attachment. Outside code spans and code blocks, `<@USER_ID>`,
        `<@&ROLE_ID>` and `@everyone` are mentions. Text between a pair of `||` is a spoiler.
    MessageCreation:
      type: object
      required: [clientId, content]
      properties:
        clientId:
          type: string
          format: uuid
          description: Unique per author. Repeating it returns the original message.
        content: { $ref: '#/components/schemas/MessageContent' }
        replyToId:
          type: string
          format: uuid
          description: A message of the same channel (`not_found`). It may have been deleted.
        attachmentIds:
          type: array
          description: |
            Up to 10 (`too_many_attachments`) of the caller's unsent uploads to this channel, in display
            order. An expired, used or foreign id gives `attachment_not_found`.
          items: { type: string, format: uuid }
        components: { $ref: '#/components/schemas/MessageComponents' }
    MessageUpdate:
      type: object
      required: [content]
      properties:
        content: { $ref: '#/components/schemas/MessageContent' }
        components: { $ref: '#/components/schemas/MessageComponents' }

    MessagingLimits:
      type: object
      description: Like `Limits`, for attachments, reactions, search and unread counts.
      required: [attachmentBytes, attachmentsPerMessage, imagePixels, emojiPerMessage, queryLength, mentionCount]
      properties:
        attachmentBytes: { type: integer, enum: [26214400], x-enum-varnames: [Max] }
        attachmentsPerMessage: { type: integer, enum: [10], x-enum-varnames: [Max] }
        imagePixels: { type: integer, enum: [50000000], x-enum-varnames: [Max] }
        emojiPerMessage: { type: integer, enum: [20], x-enum-varnames: [Max] }
        queryLength: { type: integer, enum: [100], x-enum-varnames: [Max] }
        mentionCount: { type: integer, enum: [100], x-enum-varnames: [Max] }
    ReplyPreview:
      type: object
      description: |
        The message that a message replies to. Its edit or deletion sends no event for the reply: apply
        `message:edit`, `message:delete` and `message:delete-bulk` to cached previews too.
      required: [id, sequence, author, content, attachmentCount, isDeleted]
      properties:
        id: { type: string, format: uuid }
        sequence: { type: integer, format: int64 }
        author: { $ref: '#/components/schemas/User' }
        authorNickname: { type: string }
        authorColor: { type: string }
        content: { type: string, description: 'The whole text, or empty when the message is deleted.' }
        mentions: { $ref: '#/components/schemas/Mentions' }
        attachmentCount: { type: integer }
        isDeleted: { type: boolean }
    AttachmentKind:
      type: string
      enum: [image, video, audio, file]
    AttachmentVariant:
      type: string
      enum: [original, thumbnail]
    Attachment:
      type: object
      description: An image has `width`, `height` and `thumbnailUrl`; no other kind has.
      required: [id, name, kind, contentType, sizeBytes, url, expiresAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        kind: { $ref: '#/components/schemas/AttachmentKind' }
        contentType: { type: string }
        sizeBytes: { type: integer, format: int64 }
        width: { type: integer, description: Pixels of the upright image. }
        height: { type: integer }
        url: { type: string, description: A signed path on the origin of the API. It needs no access token. }
        thumbnailUrl:
          type: string
          description: Like `url`, for a still image of at most 640 by 640 pixels. Show `url` to animate a GIF.
        expiresAt:
          type: string
          format: date-time
          description: When both URLs stop working, 30 to 60 minutes after the response. `getAttachment` renews them.
    MentionedUser:
      type: object
      required: [user]
      properties:
        user: { $ref: '#/components/schemas/User' }
        nickname: { type: string }
    MentionedRole:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        color: { type: string }
    Mentions:
      type: object
      description: |
        The mentions of the content that took effect, with their current names; absent when there are
        none. Roles and `@everyone` require `mentionEveryone`, which every member of a DM, group or
        match room has. A user must belong to the server or the conversation. Show any other user or
        role mention as unknown, and `@everyone` as text. An edit updates them and notifies nobody.
      required: [users, roles, isEveryone]
      properties:
        users: { type: array, items: { $ref: '#/components/schemas/MentionedUser' } }
        roles: { type: array, items: { $ref: '#/components/schemas/MentionedRole' } }
        isEveryone: { type: boolean }
    MentionSuggestions:
      type: object
      description: |
        Up to 10 users who can view the channel, by username, and up to 10 roles, highest first. Roles
        and `@everyone` are suggested only with `mentionEveryone`.
      required: [users, roles, isEveryoneSuggested]
      properties:
        users: { type: array, items: { $ref: '#/components/schemas/MentionedUser' } }
        roles: { type: array, items: { $ref: '#/components/schemas/MentionedRole' } }
        isEveryoneSuggested: { type: boolean }
    ReactionCount:
      type: object
      required: [emoji, count]
      properties:
        emoji: { type: string }
        count: { type: integer }
    Reactions:
      type: object
      description: |
        All reactions of a message, in order of first use. Of two values, keep the one with the higher
        `version`. An absent value has version 0; the message events omit it.
      required: [version, counts]
      properties:
        version: { type: integer }
        counts: { type: array, items: { $ref: '#/components/schemas/ReactionCount' } }
    UserReactions:
      type: object
      description: All emoji with which one user reacted to a message. It is merged by `version` like `Reactions`.
      required: [version, emojis]
      properties:
        version: { type: integer }
        emojis: { type: array, items: { type: string } }
    ReactionChange:
      type: object
      description: |
        Merge `reactions` into the message. When `userId` is the signed-in user, also merge
        `userReactions` into its `ownReactions`. Order and repetition then do not matter.
      required: [channelId, messageId, reactions, userId, userReactions]
      properties:
        channelId: { type: string, format: uuid }
        messageId: { type: string, format: uuid }
        reactions: { $ref: '#/components/schemas/Reactions' }
        userId: { type: string, format: uuid }
        userReactions: { $ref: '#/components/schemas/UserReactions' }
    NotificationLevel:
      type: string
      description: |
        Which messages send a notification, whose `data` is `type: "message"`, `channelId`, `messageId`
        and, in a server, `serverId`. A reply counts as a mention of the original's author.
      enum: [all, mentions, none]
    NotificationLevelUpdate:
      type: object
      description: |
        Omit `level` for the default: `mentions` for a server, the server's level for its channels,
        and `all` for a DM, group or match room.
      properties:
        level: { $ref: '#/components/schemas/NotificationLevel' }
    NotificationLevelChange:
      type: object
      required: [targetId]
      properties:
        targetId: { type: string, format: uuid, description: A server or a channel. }
    ReadState:
      type: object
      description: |
        A channel is unread while `lastSequence` exceeds `readSequence`. A new message sends no
        `read-state:update`. On `message:new`, raise `lastSequence`; if the user sent it, also raise
        `readSequence` and clear `mentionCount`. Otherwise, without `serverId` add one to
        `mentionCount`, and with it refetch this state if the message has `mentions` or `replyTo`.
        Also refetch after a deletion in an unread channel.
      required: [channelId, lastSequence, readSequence, mentionCount, notificationLevel, isLevelInherited]
      properties:
        channelId: { type: string, format: uuid }
        serverId: { type: string, format: uuid }
        lastSequence: { type: integer, format: int64, description: 'The newest message that is not deleted, or 0.' }
        readSequence:
          type: integer
          format: int64
          description: Covers the history from before the user joined, and everything up to the user's last message.
        mentionCount:
          type: integer
          description: |
            Unread messages that mention or reply to the user, up to 100. Without `serverId`, every
            unread message counts. Messages of blocked users never count.
        notificationLevel: { $ref: '#/components/schemas/NotificationLevel' }
        isLevelInherited: { type: boolean, description: The user has chosen no level for this channel. }
    ReadStateUpdate:
      type: object
      required: [sequence]
      properties:
        sequence: { type: integer, format: int64, minimum: 0, description: A value past the newest message means that message. }
    ServerNotificationLevel:
      type: object
      required: [serverId, notificationLevel]
      properties:
        serverId: { type: string, format: uuid }
        notificationLevel: { $ref: '#/components/schemas/NotificationLevel' }
    UnreadSummary:
      type: object
      required: [channels, servers]
      properties:
        channels: { type: array, items: { $ref: '#/components/schemas/ReadState' } }
        servers: { type: array, items: { $ref: '#/components/schemas/ServerNotificationLevel' } }

    CommunityLimits:
      type: object
      description: Like `Limits`, for server administration.
      required:
        - nameLength
        - topicLength
        - nicknameLength
        - reasonLength
        - buttonLabelLength
        - muteDays
        - iconBytes
        - banBatchSize
      properties:
        nameLength: { type: integer, enum: [100], x-enum-varnames: [Max] }
        topicLength: { type: integer, enum: [1024], x-enum-varnames: [Max] }
        nicknameLength: { type: integer, enum: [32], x-enum-varnames: [Max] }
        reasonLength: { type: integer, enum: [500], x-enum-varnames: [Max] }
        buttonLabelLength: { type: integer, enum: [40], x-enum-varnames: [Max] }
        muteDays: { type: integer, enum: [365], x-enum-varnames: [Max] }
        iconBytes: { type: integer, enum: [10485760], x-enum-varnames: [Max] }
        banBatchSize: { type: integer, enum: [100], x-enum-varnames: [Max] }
    UserList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/User' } }
    ServerUpdate:
      type: object
      properties:
        name: { type: string, description: As in `ServerCreation`. }
        areInvitesPaused: { type: boolean }
        filterLevel: { $ref: '#/components/schemas/FilterLevel' }
    ServerTransfer:
      type: object
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
    ServerReference:
      type: object
      required: [serverId]
      properties:
        serverId: { type: string, format: uuid }
    InvitePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invite' } }
        nextCursor: { type: string, description: Absent on the last page. }
    CategoryInput:
      type: object
      required: [name]
      properties:
        name:
          type: string
          description: '1 to 100 code points after white space is trimmed and collapsed, or `invalid_name`.'
    ChannelCreation:
      type: object
      required: [type, name]
      properties:
        type: { $ref: '#/components/schemas/ChannelType' }
        name:
          type: string
          description: '1 to 100 code points after white space is trimmed and collapsed, or `invalid_name`. A text channel''s name is lowercased, loses a leading `#`, and gets hyphens for spaces.'
        categoryId: { type: string, format: uuid }
        topic:
          type: string
          description: 'At most 1,024 code points, or `invalid_topic`. Empty means none.'
        isPrivate:
          type: boolean
          description: Denies `viewChannel` to @everyone and allows it to the caller. Requires `manageRoles`.
    ChannelUpdate:
      type: object
      properties:
        name: { type: string, description: As in `ChannelCreation`. }
        topic:
          type: string
          description: 'At most 1,024 code points, or `invalid_topic`. Empty means none.'
        slowModeSec: { type: integer, minimum: 0, maximum: 21600 }
    ChannelPlacement:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
        categoryId: { type: string, format: uuid, description: Absent means no category. }
    ChannelOrder:
      type: object
      description: Both lists are in display order.
      required: [categoryIds, channels]
      properties:
        categoryIds: { type: array, items: { type: string, format: uuid }, maxItems: 500 }
        channels: { type: array, items: { $ref: '#/components/schemas/ChannelPlacement' }, maxItems: 500 }
    OverrideTargetType:
      type: string
      enum: [role, member]
    Override:
      type: object
      required: [targetType, targetId, allow, deny, inherited, isManageable]
      properties:
        targetType: { $ref: '#/components/schemas/OverrideTargetType' }
        targetId: { type: string, format: uuid }
        user: { $ref: '#/components/schemas/User' }
        allow: { type: array, items: { $ref: '#/components/schemas/Permission' } }
        deny: { type: array, items: { $ref: '#/components/schemas/Permission' } }
        inherited:
          type: array
          items: { $ref: '#/components/schemas/Permission' }
          description: What the target has in the channel without this override.
        isManageable: { type: boolean, description: The caller can change it. }
    OverrideList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Override' }
          description: '@everyone, even when empty, then roles from the highest, then members with `user`.'
    OverrideInput:
      type: object
      description: Channel permissions only, none in both lists. Two empty lists delete the override.
      required: [targetType, targetId, allow, deny]
      properties:
        targetType: { $ref: '#/components/schemas/OverrideTargetType' }
        targetId: { type: string, format: uuid }
        allow: { type: array, items: { $ref: '#/components/schemas/Permission' } }
        deny: { type: array, items: { $ref: '#/components/schemas/Permission' } }
    OverridesUpdate:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/OverrideInput' }
          minItems: 1
          maxItems: 100
          description: Targets that are not listed keep their overrides.
    RoleCreation:
      type: object
      required: [name]
      properties:
        name:
          type: string
          description: '1 to 100 code points after white space is trimmed and collapsed, or `invalid_name`.'
        color: { type: string, pattern: '^(#[0-9A-Fa-f]{6})?$', description: Empty means no colour. }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
    RoleUpdate:
      type: object
      properties:
        name: { type: string, description: As in `RoleCreation`. }
        color: { type: string, pattern: '^(#[0-9A-Fa-f]{6})?$', description: Empty means no colour. }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
    RoleOrder:
      type: object
      required: [roleIds]
      properties:
        roleIds:
          type: array
          items: { type: string, format: uuid }
          maxItems: 250
          description: 'Every role except @everyone, highest first.'
    MemberSort:
      type: string
      description: By join time. The default is `newest`.
      enum: [newest, oldest]
    MemberAction:
      type: string
      description: What the caller may do to a member, by permission and rank.
      enum: [warn, mute, unmute, kick, ban, setNickname, manageRoles, transferOwnership]
    Member:
      type: object
      required: [user, roleIds, joinedAt, actions]
      properties:
        user: { $ref: '#/components/schemas/User' }
        nickname: { type: string }
        roleIds:
          type: array
          items: { type: string, format: uuid }
          description: 'Highest first, without @everyone.'
        joinedAt: { type: string, format: date-time }
        mutedUntil:
          type: string
          format: date-time
          description: 'Present while muted, for the member and for `moderateMembers`.'
        actions: { type: array, items: { $ref: '#/components/schemas/MemberAction' } }
    MemberPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { type: string, description: Absent on the last page. }
    MemberDetail:
      type: object
      required: [member]
      properties:
        member: { $ref: '#/components/schemas/Member' }
        warningCount: { type: integer, description: Present when the caller can list the warnings. }
    MemberUpdate:
      type: object
      required: [nickname]
      properties:
        nickname:
          type: string
          description: 'At most 32 code points, or `invalid_name`. Empty clears it.'
    MemberReference:
      type: object
      required: [serverId, userId]
      properties:
        serverId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
    ModerationRequest:
      type: object
      properties:
        reason:
          type: string
          description: 'At most 500 code points, or `invalid_reason`. The member sees it.'
    MuteRequest:
      type: object
      description: Exactly one of `until` and `durationSec`, ending within 365 days from now, or `invalid_mute_end`.
      properties:
        until: { type: string, format: date-time }
        durationSec: { type: integer }
        reason:
          type: string
          description: 'At most 500 code points, or `invalid_reason`. The member sees it.'
    Warning:
      type: object
      required: [id, reason, createdAt]
      properties:
        id: { type: string, format: uuid }
        moderator: { $ref: '#/components/schemas/User' }
        reason: { type: string }
        createdAt: { type: string, format: date-time }
    WarningPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Warning' } }
        nextCursor: { type: string, description: Absent on the last page. }
    BanRequest:
      type: object
      required: [userIds]
      properties:
        userIds: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 100 }
        reason:
          type: string
          description: 'At most 500 code points, or `invalid_reason`. The member sees it.'
        deleteMessageSeconds:
          type: integer
          minimum: 0
          maximum: 604800
          description: Deletes their messages in the server that are at most this old.
    BanResult:
      type: object
      required: [bannedCount, deletedMessageCount]
      properties:
        bannedCount: { type: integer }
        deletedMessageCount: { type: integer }
    Ban:
      type: object
      required: [user, moderator, createdAt]
      properties:
        user: { $ref: '#/components/schemas/User' }
        moderator: { $ref: '#/components/schemas/User' }
        reason: { type: string }
        createdAt: { type: string, format: date-time }
    BanPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Ban' } }
        nextCursor: { type: string, description: Absent on the last page. }
    NoticeKind:
      type: string
      enum: [warn, mute, unmute, kick, ban, safetyWarning, contentRemoval, serverRemoval]
    Notice:
      type: object
      description: |
        Tells a user about a moderation action against them. The safety team's notices (`safetyWarning`,
        `contentRemoval` and `serverRemoval`) have no `serverId`, and only the last has `serverName`.
      required: [id, kind, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NoticeKind' }
        serverId: { type: string, format: uuid }
        serverName: { type: string }
        reason: { type: string }
        mutedUntil: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    NoticeList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notice' } }
    NoticeReference:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
    MessageBulkDeletion:
      type: object
      required: [channelId, ids]
      properties:
        channelId: { type: string, format: uuid }
        ids: { type: array, items: { type: string, format: uuid } }
    TicketConfig:
      type: object
      description: In `Server`, present when tickets are on and the caller can view the panel channel.
      required: [panelChannelId, buttonLabel, staffRoleId]
      properties:
        panelChannelId:
          type: string
          format: uuid
          description: The app shows the button in this channel.
        buttonLabel: { type: string, description: '1 to 40 code points, or `invalid_name`.' }
        staffRoleId: { type: string, format: uuid }
    Ticket:
      type: object
      required: [id, serverId, channelId, number]
      properties:
        id: { type: string, format: uuid }
        serverId: { type: string, format: uuid }
        channelId: { type: string, format: uuid, description: The channel `ticket-NNNN`. }
        number: { type: integer }
    ImportPreviewRequest:
      type: object
      required: [link]
      properties:
        link:
          type: string
          maxLength: 2000
          description: 'A template link as pasted, with or without a scheme or surrounding text, or a bare code.'
    ImportRequest:
      type: object
      required: [clientId, link]
      properties:
        clientId:
          type: string
          format: uuid
          description: Chosen by the client. Repeating it returns the server that it created.
        link: { type: string, maxLength: 2000 }
    ImportCategory:
      type: object
      required: [textCount, voiceCount, isPrivate]
      properties:
        name: { type: string, description: Absent for the channels without a category. }
        textCount: { type: integer }
        voiceCount: { type: integer }
        isPrivate: { type: boolean, description: It has channels and @everyone can view none. }
    DroppedPermission:
      type: object
      required: [name, roleCount]
      properties:
        name:
          type: string
          description: 'The source''s name, such as `PRIORITY_SPEAKER`, or `BIT_n` for an unknown one.'
        roleCount: { type: integer, description: Roles that have it or have an override of it. }
    SourceChannelType:
      type: string
      enum: [announcement, stage, forum, media, directory, unknown]
    ConvertedChannel:
      type: object
      required: [name, from, to]
      properties:
        name: { type: string }
        from: { $ref: '#/components/schemas/SourceChannelType' }
        to: { $ref: '#/components/schemas/ChannelType' }
    ImportSummary:
      type: object
      required: [name, channelCount, categoryCount, roleCount, categories, droppedPermissions, convertedChannels, droppedOverrideCount]
      properties:
        name: { type: string }
        channelCount: { type: integer, description: Text and voice channels. }
        categoryCount: { type: integer }
        roleCount: { type: integer, description: Includes @everyone. }
        categories: { type: array, items: { $ref: '#/components/schemas/ImportCategory' } }
        droppedPermissions:
          type: array
          items: { $ref: '#/components/schemas/DroppedPermission' }
          description: Most used first.
        convertedChannels: { type: array, items: { $ref: '#/components/schemas/ConvertedChannel' } }
        droppedOverrideCount:
          type: integer
          description: Overrides of individual members and of missing roles.
    ImportResult:
      type: object
      required: [server, summary]
      properties:
        server: { $ref: '#/components/schemas/Server' }
        summary: { $ref: '#/components/schemas/ImportSummary' }

    Appearance:
      type: object
      x-go-type-skip-optional-pointer: true
      description: What is shown with a user's name. `banner`, `frame` and `nameColor` are ids of cosmetics.
      properties:
        banner: { type: string, x-go-type-skip-optional-pointer: true }
        frame: { type: string, x-go-type-skip-optional-pointer: true }
        nameColor: { type: string, x-go-type-skip-optional-pointer: true }
        avatarUrl: { type: string, description: A path on the backend., x-go-type-skip-optional-pointer: true }
        isBot: { type: boolean, x-go-type-skip-optional-pointer: true }
        isDeleted: { type: boolean, description: The account has been erased., x-go-type-skip-optional-pointer: true }
    Presence:
      type: string
      enum: [online, idle, dnd, offline]
    DMPolicy:
      type: string
      enum: [community, friends]
    PresenceReport:
      type: object
      description: |
        Send it at each connection, on each change and every 20 seconds. It lasts 50 seconds.
      required: [isIdle]
      properties:
        isIdle: { type: boolean }
    PresenceChange:
      type: object
      description: |
        Sent to the friends of the user.
      required: [userId, presence]
      properties:
        userId: { type: string, format: uuid }
        presence: { $ref: '#/components/schemas/Presence' }
    RelationshipType:
      type: string
      enum: [friend, incoming, outgoing, blocked]
    Relationship:
      type: object
      description: |
        Only a friend has a presence, a status text and activities.
      required: [user, type]
      properties:
        user: { $ref: '#/components/schemas/User' }
        type: { $ref: '#/components/schemas/RelationshipType' }
        presence: { $ref: '#/components/schemas/Presence' }
        statusText: { type: string, x-go-type-skip-optional-pointer: true }
        activities: { type: array, items: { $ref: '#/components/schemas/Activity' }, x-go-type-skip-optional-pointer: true }
    RelationshipList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Relationship' } }
    UserReference:
      type: object
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
    FriendRequest:
      type: object
      description: |
        Give one of the two. A username can have a leading `@`.
      properties:
        userId: { type: string, format: uuid }
        username: { type: string, maxLength: 200 }
    CallStatus:
      type: string
      enum: [ringing, connected, declined, missed, ended]
    CallEntry:
      type: object
      required: [isVideo, status]
      properties:
        isVideo: { type: boolean }
        status: { $ref: '#/components/schemas/CallStatus' }
        durationSec: { type: integer, description: 'Present once a call has ended.' }
    Call:
      type: object
      required: [id, callerId, isVideo, status, isRinging]
      properties:
        id: { type: string, format: uuid }
        callerId: { type: string, format: uuid }
        isVideo: { type: boolean }
        status: { $ref: '#/components/schemas/CallStatus' }
        isRinging: { type: boolean, description: 'It rings for the caller of this request.' }
        answeredAt: { type: string, format: date-time }
    CallCreation:
      type: object
      required: [isVideo]
      properties:
        isVideo: { type: boolean }
    DMThread:
      type: object
      description: |
        `call` is the latest call.
      required: [id, isGroup, members, lastActivityAt]
      properties:
        id: { type: string, format: uuid, description: 'Also the id of its channel.' }
        isGroup: { type: boolean }
        name: { type: string }
        members: { type: array, items: { $ref: '#/components/schemas/User' }, description: 'Includes the caller.' }
        lastMessage: { $ref: '#/components/schemas/Message' }
        lastActivityAt: { type: string, format: date-time }
        call: { $ref: '#/components/schemas/Call' }
    DMThreadList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DMThread' } }
    DMThreadReference:
      type: object
      required: [channelId]
      properties:
        channelId: { type: string, format: uuid }
    DMThreadCreation:
      type: object
      required: [clientId, userIds]
      properties:
        clientId: { type: string, format: uuid, description: 'Repeating it returns the group that it created.' }
        userIds: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 100, uniqueItems: true }
    GroupAddition:
      type: object
      required: [userIds]
      properties:
        userIds: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 100, uniqueItems: true }
    GroupUpdate:
      type: object
      required: [name]
      properties:
        name: { type: string, description: 'At most 100 code points. Empty shows the members instead.' }
    BackendConfig:
      type: object
      required: [isPushConfigured]
      properties:
        isPushConfigured: { type: boolean, description: 'When false, only a connected app is notified.' }
        signInProviders:
          type: array
          description: Absent when social sign-in is not configured.
          items: { $ref: '#/components/schemas/SignInProvider' }
          x-go-type-skip-optional-pointer: true
        linkProviders:
          type: array
          description: Absent when account linking is not configured.
          items: { $ref: '#/components/schemas/LinkProviderSummary' }
          x-go-type-skip-optional-pointer: true
    PushTokenUpdate:
      type: object
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 512 }
    Notification:
      type: object
      description: |
        Translated to the recipient's language. `data.type` says what it opens.
      required: [id, title, body, data]
      properties:
        id: { type: string, description: 'A notification replaces an earlier one that has its id.' }
        title: { type: string }
        body: { type: string }
        data: { type: object, additionalProperties: { type: string } }
    Game:
      type: object
      required: [id, name, maxTeamSize, tiers, queuedCount]
      properties:
        id: { type: string }
        name: { type: string }
        maxTeamSize: { type: integer }
        tiers: { type: array, items: { type: string }, description: 'Lowest first.' }
        queuedCount: { type: integer }
    Region:
      type: string
      enum: [north_america_east, north_america_west, south_america, europe_west, europe_east, middle_east, africa, south_asia, southeast_asia, east_asia, oceania]
    GameCatalogue:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Game' } }
    QueueChoice:
      type: object
      required: [gameId, teamSize, playerName]
      properties:
        gameId: { type: string }
        tierIndex: { type: integer, minimum: 0, description: Absent means Unranked. }
        teamSize: { type: integer, minimum: 2, maximum: 5, description: Includes the caller. }
        region: { $ref: '#/components/schemas/Region' }
        playerName: { type: string, description: 'The in-game name: at most 64 code points, or empty.' }
    TicketCreation:
      type: object
      required: [clientId, choice]
      properties:
        clientId: { type: string, format: uuid }
        choice: { $ref: '#/components/schemas/QueueChoice' }
    MatchTicketStatus:
      type: string
      enum: [queued, matched, cancelled, expired]
    MatchTicket:
      type: object
      required: [id, status, choice, elapsedMs, remainingMs, compatibleCount]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/MatchTicketStatus' }
        choice: { $ref: '#/components/schemas/QueueChoice' }
        elapsedMs: { type: integer, format: int64, description: 'The time since it was queued.' }
        remainingMs: { type: integer, format: int64, description: 'The time until it expires.' }
        compatibleCount: { type: integer, description: 'The other queued players who could share a team with it.' }
    MatchMember:
      type: object
      required: [user, playerName]
      properties:
        user: { $ref: '#/components/schemas/User' }
        tierIndex: { type: integer, description: 'Absent means Unranked.' }
        playerName: { type: string }
    Match:
      type: object
      required: [id, game, members]
      properties:
        id: { type: string, format: uuid, description: 'Also the id of its channel, which has voice and messages.' }
        game: { $ref: '#/components/schemas/Game' }
        members: { type: array, items: { $ref: '#/components/schemas/MatchMember' } }
    MatchReference:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
    MatchmakingState:
      type: object
      required: [playerNames]
      properties:
        ticket: { $ref: '#/components/schemas/MatchTicket' }
        match: { $ref: '#/components/schemas/Match' }
        playerNames: { type: object, description: The last in-game name by game id., additionalProperties: { type: string } }
    QuestPeriod:
      type: string
      enum: [daily, weekly]
    QuestKind:
      type: string
      enum: [voice_minutes, team_match, play_minutes]
      description: Quests of the kind `play_minutes` are listed only when a game store is configured.
    Quest:
      type: object
      required: [id, period, kind, target, reward, progress, isClaimed, resetsInMs]
      properties:
        id: { type: string }
        period: { $ref: '#/components/schemas/QuestPeriod' }
        kind: { $ref: '#/components/schemas/QuestKind' }
        target: { type: integer }
        reward: { type: integer }
        progress: { type: integer, description: 'At most `target`.' }
        isClaimed: { type: boolean }
        resetsInMs: { type: integer, format: int64 }
    QuestBoard:
      type: object
      required: [tokenBalance, items]
      properties:
        tokenBalance: { type: integer }
        items: { type: array, items: { $ref: '#/components/schemas/Quest' } }
    QuestProgress:
      type: object
      required: [questId, progress]
      properties:
        questId: { type: string }
        progress: { type: integer }
    CosmeticType:
      type: string
      enum: [frame, nameColor, banner]
    Cosmetic:
      type: object
      required: [id, type, price, isOwned]
      properties:
        id: { type: string }
        type: { $ref: '#/components/schemas/CosmeticType' }
        price: { type: integer }
        isOwned: { type: boolean }
    Shop:
      type: object
      required: [tokenBalance, items]
      properties:
        tokenBalance: { type: integer }
        items: { type: array, items: { $ref: '#/components/schemas/Cosmetic' } }

    VoiceFlags:
      type: object
      description: What a participant reports about itself. A deafened participant is also muted.
      required: [isMuted, isDeafened, isSharingScreen]
      properties:
        isMuted: { type: boolean }
        isDeafened: { type: boolean }
        isSharingScreen: { type: boolean }
        isCameraOn: { type: boolean, x-go-type-skip-optional-pointer: true, description: Refused outside DMs and groups. }
    VoiceParticipant:
      type: object
      required: [id, user, canSpeak, flags]
      properties:
        id: { type: string, format: uuid, description: New for each join. }
        user: { $ref: '#/components/schemas/User' }
        canSpeak: { type: boolean, description: 'When false, listeners play none of its media.' }
        flags: { $ref: '#/components/schemas/VoiceFlags' }
    VoiceRoom:
      type: object
      required: [channelId, revision, participants]
      properties:
        channelId: { type: string, format: uuid }
        serverId: { type: string, format: uuid }
        revision: { type: integer, format: int64, description: The highest revision is the current state. }
        participants:
          type: array
          description: In join order.
          items: { $ref: '#/components/schemas/VoiceParticipant' }
    VoiceRoomList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VoiceRoom' } }
    IceServer:
      type: object
      description: The TURN server, with credentials that are valid for one hour.
      required: [urls, username, credential]
      properties:
        urls: { type: array, items: { type: string } }
        username: { type: string }
        credential: { type: string }
    VoiceVolumeUpdate:
      type: object
      required: [volume]
      properties:
        volume: { type: integer, minimum: 0, maximum: 200, description: Percent. }
    VoiceJoinRequest:
      type: object
      required: [channelId, flags]
      properties:
        channelId: { type: string, format: uuid }
        flags: { $ref: '#/components/schemas/VoiceFlags' }
    VoiceJoinResult:
      type: object
      required: [participantId, room, iceServer, volumes]
      properties:
        participantId: { type: string, format: uuid }
        room: { $ref: '#/components/schemas/VoiceRoom' }
        iceServer: { $ref: '#/components/schemas/IceServer' }
        volumes:
          type: object
          description: The caller's volumes other than 100, by user id.
          additionalProperties: { type: integer }
    VoiceUpdateRequest:
      type: object
      description: Send it on each change and every 5 seconds. A participant expires after 25 seconds.
      required: [participantId, flags]
      properties:
        participantId: { type: string, format: uuid }
        flags: { $ref: '#/components/schemas/VoiceFlags' }
    VoiceUpdateResult:
      type: object
      required: [room, iceServer]
      properties:
        room: { $ref: '#/components/schemas/VoiceRoom' }
        iceServer: { $ref: '#/components/schemas/IceServer' }
    VoiceParticipantReference:
      type: object
      required: [participantId]
      properties:
        participantId: { type: string, format: uuid }
    VoiceSignal:
      type: object
      description: One step of the negotiation between two participants of a room.
      required: [from, to, type, negotiation]
      properties:
        from: { type: string, format: uuid }
        to: { type: string, format: uuid }
        type:
          type: string
          enum: [offer, answer, candidate, restart]
          description: '`restart` asks the offerer for an ICE restart.'
        negotiation: { type: integer, description: The number of the offer that the signal belongs to. }
        sdp:
          type: string
          maxLength: 65536
          description: The session description of an offer or an answer, or the line of a candidate.
        sdpMid: { type: string, maxLength: 32, description: The media section of a candidate. }

    ClientEvents:
      type: object
      description: |
        Events that a client emits. The CONNECT packet carries `{"token": ACCESS_TOKEN}`; the `data`
        of a CONNECT_ERROR is an `Error`.
      required: ['presence:update', 'message:send', typing, 'voice:join', 'voice:update', 'voice:leave', 'voice:signal']
      properties:
        'presence:update': { $ref: '#/components/schemas/PresenceReport' }
        'voice:join': { $ref: '#/components/schemas/VoiceJoinRequest' }
        'voice:update': { $ref: '#/components/schemas/VoiceUpdateRequest' }
        'voice:leave': { $ref: '#/components/schemas/VoiceParticipantReference' }
        'voice:signal': { $ref: '#/components/schemas/VoiceSignal' }
        'message:send': { $ref: '#/components/schemas/MessageSendRequest' }
        typing: { $ref: '#/components/schemas/TypingRequest' }
    ClientEventResults:
      type: object
      description: |
        The `data` of the acknowledgement of each client event that has a result. An acknowledgement
        is `{"data": RESULT}` or `{"error": Error}`.
      required: ['message:send', 'voice:join', 'voice:update']
      properties:
        'voice:join': { $ref: '#/components/schemas/VoiceJoinResult' }
        'voice:update': { $ref: '#/components/schemas/VoiceUpdateResult' }
        'message:send': { $ref: '#/components/schemas/Message' }
    BackendEvents:
      type: object
      description: |
        Events that the backend emits. Concurrent events can arrive in any order.
        - `server:update`: refetch the server and its summary; a channel may have appeared or disappeared.
        - `server:leave`: the user left, was kicked or was banned, or the server was deleted.
        - `member:update`: a member's nickname, roles or mute changed. That member also gets `server:update`.
        - `notice:delete`: one of the user's devices acknowledged the notice.
        - `ticket:closed`: the channel is gone. No `server:update` follows.
        - `read-state:update`: ignore it when its `readSequence` is lower than the cached one.
        - `notification-level:update`: refetch the unread summary.
      required:
        - 'reaction:update'
        - 'read-state:update'
        - 'notification-level:update'
        - 'presence'
        - 'relationship:update'
        - 'dm:update'
        - 'match:found'
        - 'match:closed'
        - 'quest:progress'
        - 'notification'
        - 'voice:state'
        - 'voice:signal'
        - 'voice:end'
        - 'message:new'
        - 'message:edit'
        - 'message:delete'
        - typing
        - 'server:join'
        - 'member:join'
        - 'server:update'
        - 'server:leave'
        - 'member:update'
        - 'member:leave'
        - 'message:delete-bulk'
        - 'notice:new'
        - 'notice:delete'
        - 'ticket:closed'
        - 'report:update'
        - 'activity:update'
        - 'profile:update'
        - 'linked-account:update'
        - 'interaction:new'
        - 'interaction:end'
        - 'private-reply:new'
      properties:
        'reaction:update': { $ref: '#/components/schemas/ReactionChange' }
        'read-state:update': { $ref: '#/components/schemas/ReadState' }
        'notification-level:update': { $ref: '#/components/schemas/NotificationLevelChange' }
        'presence': { $ref: '#/components/schemas/PresenceChange' }
        'relationship:update': { $ref: '#/components/schemas/UserReference' }
        'dm:update': { $ref: '#/components/schemas/DMThreadReference' }
        'match:found': { $ref: '#/components/schemas/Match' }
        'match:closed': { $ref: '#/components/schemas/MatchReference' }
        'quest:progress': { $ref: '#/components/schemas/QuestProgress' }
        'notification': { $ref: '#/components/schemas/Notification' }
        'voice:state': { $ref: '#/components/schemas/VoiceRoom' }
        'voice:signal': { $ref: '#/components/schemas/VoiceSignal' }
        'voice:end': { $ref: '#/components/schemas/VoiceParticipantReference' }
        'message:new': { $ref: '#/components/schemas/Message' }
        'message:edit': { $ref: '#/components/schemas/Message' }
        'message:delete': { $ref: '#/components/schemas/MessageDeletion' }
        typing: { $ref: '#/components/schemas/Typing' }
        'server:join': { $ref: '#/components/schemas/ServerSummary' }
        'member:join': { $ref: '#/components/schemas/MemberJoin' }
        'server:update': { $ref: '#/components/schemas/ServerReference' }
        'server:leave': { $ref: '#/components/schemas/ServerReference' }
        'member:update': { $ref: '#/components/schemas/MemberReference' }
        'member:leave': { $ref: '#/components/schemas/MemberLeave' }
        'message:delete-bulk': { $ref: '#/components/schemas/MessageBulkDeletion' }
        'notice:new': { $ref: '#/components/schemas/Notice' }
        'notice:delete': { $ref: '#/components/schemas/NoticeReference' }
        'ticket:closed': { $ref: '#/components/schemas/Ticket' }
        'report:update': { $ref: '#/components/schemas/ReportReference' }
        'activity:update': { $ref: '#/components/schemas/ActivityChange' }
        'profile:update': { $ref: '#/components/schemas/ProfileReference' }
        'linked-account:update': { $ref: '#/components/schemas/LinkedAccountReference' }
        'interaction:new': { $ref: '#/components/schemas/Interaction' }
        'interaction:end': { $ref: '#/components/schemas/InteractionEnd' }
        'private-reply:new': { $ref: '#/components/schemas/PrivateReply' }
    MessageSendRequest:
      type: object
      required: [channelId, clientId, content]
      properties:
        channelId: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        content: { $ref: '#/components/schemas/MessageContent' }
        replyToId:
          type: string
          format: uuid
          description: A message of the same channel (`not_found`). It may have been deleted.
        attachmentIds:
          type: array
          description: |
            Up to 10 (`too_many_attachments`) of the caller's unsent uploads to this channel, in display
            order. An expired, used or foreign id gives `attachment_not_found`.
          items: { type: string, format: uuid }
        components: { $ref: '#/components/schemas/MessageComponents' }
    MessageDeletion:
      type: object
      required: [id, channelId]
      properties:
        id: { type: string, format: uuid }
        channelId: { type: string, format: uuid }
        revision:
          type: integer
          description: Present when a hold or a removal hid the message. It can return with a higher revision.
    TypingRequest:
      type: object
      required: [channelId]
      properties:
        channelId: { type: string, format: uuid }
    Typing:
      type: object
      required: [channelId, user]
      properties:
        channelId: { type: string, format: uuid }
        user: { $ref: '#/components/schemas/User' }
    MemberLeave:
      type: object
      required: [serverId, userIds, memberCount]
      properties:
        serverId: { type: string, format: uuid }
        userIds: { type: array, items: { type: string, format: uuid } }
        memberCount: { type: integer }
    MemberJoin:
      type: object
      required: [serverId, user, memberCount]
      properties:
        serverId: { type: string, format: uuid }
        user: { $ref: '#/components/schemas/User' }
        memberCount: { type: integer }
    FilterLevel:
      type: string
      description: |
        The words that are masked in new messages and edits. `standard`: slurs and strong profanity.
        `strict`: also mild swearing and insults.
      enum: ['off', standard, strict]
    ReportTargetType:
      type: string
      enum: [message, user, server]
    ReportReason:
      type: string
      enum: [spam, harassment, sexual, violence, other]
    ReportStatus:
      type: string
      enum: [open, actioned, dismissed]
    ReportCreation:
      type: object
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: string, description: At most 1000 code points. }
    Report:
      type: object
      required: [id, targetType, targetId, reason, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        user: { $ref: '#/components/schemas/User' }
        serverName: { type: string, description: The name of a reported server. Other reports have `user`. }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: string }
        status: { $ref: '#/components/schemas/ReportStatus' }
        createdAt: { type: string, format: date-time }
        resolvedAt: { type: string, format: date-time }
    ReportPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Report' } }
        nextCursor: { type: string, description: Absent on the last page. }
    ReportReference:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
    SafetyLimits:
      type: object
      description: Like `Limits`, for reports.
      required: [reportNoteLength]
      properties:
        reportNoteLength: { type: integer, enum: [1000], x-enum-varnames: [Max] }
    ProfileLimits:
      type: object
      description: Limits that both the backend and the app check. Each property has one value.
      required: [bioLength, statusTextLength, gracePeriodDays]
      properties:
        bioLength: { type: integer, enum: [190], x-enum-varnames: [Max] }
        statusTextLength: { type: integer, enum: [128], x-enum-varnames: [Max] }
        gracePeriodDays: { type: integer, enum: [30], x-enum-varnames: [Value] }
    NotificationCategory:
      type: string
      description: The part of a notification's `data.type` before any colon.
      enum: [message, call, match]
    Profile:
      type: object
      description: |
        A user who has blocked the caller, or whose account is deleted, has no `bio`, `statusText` or
        `activities`. Otherwise `activities` is filled for the user and for whoever can message them,
        unless the user has chosen to appear offline.
      required: [user, createdAt, canMessage, activities, mutualServers]
      properties:
        user: { $ref: '#/components/schemas/User' }
        createdAt: { type: string, format: date-time }
        bio: { type: string, x-go-type-skip-optional-pointer: true }
        statusText: { type: string, x-go-type-skip-optional-pointer: true }
        relationship: { $ref: '#/components/schemas/RelationshipType' }
        presence: { $ref: '#/components/schemas/Presence' }
        canMessage: { type: boolean, description: The caller can open a DM with the user. }
        activities: { type: array, items: { $ref: '#/components/schemas/Activity' } }
        mutualServers:
          type: array
          description: The servers of both users. Empty in the caller's own profile.
          items: { $ref: '#/components/schemas/ServerSummary' }
    Activity:
      type: object
      description: A game being played or a track being listened to. A list has the game first.
      required: [provider, title, startedAt]
      properties:
        provider: { $ref: '#/components/schemas/LinkProvider' }
        title: { type: string, description: The name of the game or the track. }
        detail: { type: string, description: 'Such as the artist or the game mode.', x-go-type-skip-optional-pointer: true }
        startedAt: { type: string, format: date-time, description: When the backend first saw it. }
    ActivityChange:
      type: object
      description: Sent to the user and their friends. It replaces the user's activities.
      required: [userId, activities]
      properties:
        userId: { type: string, format: uuid }
        activities: { type: array, items: { $ref: '#/components/schemas/Activity' } }
    ProfileReference:
      type: object
      description: |
        Sent to the user and their friends when the username, the avatar, the bio or the status text
        changes. Refetch the profile, and the relationships or the account.
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
    Device:
      type: object
      required: [id, name, isCurrent, signedInAt, lastActiveAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, description: The `deviceName` of its sign-in. It can be empty. }
        isCurrent: { type: boolean }
        signedInAt: { type: string, format: date-time }
        lastActiveAt: { type: string, format: date-time, description: Its last token refresh. An app in use refreshes every 15 minutes. }
    DeviceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Device' } }
    DataExport:
      type: object
      required: [url, expiresAt]
      properties:
        url: { type: string, description: A path to append to the API URL. It needs no token. }
        expiresAt: { type: string, format: date-time, description: Five minutes after its creation. }
    DeletionPreview:
      type: object
      required: [erasesAt, ownedServers]
      properties:
        erasesAt: { type: string, format: date-time }
        ownedServers: { type: array, items: { $ref: '#/components/schemas/ServerSuccession' } }
    ServerSuccession:
      type: object
      description: At erasure the server passes to `successor`, who is chosen again then. Without one it is deleted.
      required: [server]
      properties:
        server: { $ref: '#/components/schemas/ServerSummary' }
        successor: { $ref: '#/components/schemas/User' }
    SignInProvider:
      type: object
      required: [id, name]
      properties:
        id: { type: string }
        name: { type: string, description: 'For "Continue with NAME".' }
    ReturnURL:
      type: string
      maxLength: 512
      description: |
        Where the browser ends. It must equal one of the backend's `OAUTH_RETURN_URLS` (`invalid_request`),
        whose default is `com.fivestack.app://oauth`.
    BrowserFlow:
      type: object
      description: |
        Open `authorizationUrl` in the system browser, and keep `verifier` on the device. Within ten minutes
        the browser opens the return URL with the query `flow=ID` and either `code=CODE` or `error=ERROR`,
        where ERROR is `authorization_denied` (the user declined) or `authorization_failed`. Ignore a URL
        whose `flow` is not this `id`. Send the code and the verifier to finish.
      required: [id, authorizationUrl, verifier]
      properties:
        id: { type: string }
        authorizationUrl: { type: string }
        verifier: { type: string, description: 'A secret that never passes through the browser.' }
    BrowserFlowResult:
      type: object
      required: [code, verifier]
      properties:
        code: { type: string, maxLength: 128 }
        verifier: { type: string, maxLength: 128 }
    SocialSignInStart:
      type: object
      required: [providerId, returnUrl]
      properties:
        providerId: { type: string, maxLength: 64 }
        returnUrl: { $ref: '#/components/schemas/ReturnURL' }
    SocialSignInVerification:
      type: object
      required: [code, verifier, deviceName]
      properties:
        code: { type: string, maxLength: 128 }
        verifier: { type: string, maxLength: 128 }
        deviceName: { type: string, maxLength: 200 }
        locale: { $ref: '#/components/schemas/Locale' }
        shouldRestore: { type: boolean, description: Restores the account if it is in its grace period., x-go-type-skip-optional-pointer: true }
    LinkProvider:
      type: string
      enum: [game, music]
    LinkProviderSummary:
      type: object
      required: [provider, name]
      properties:
        provider: { $ref: '#/components/schemas/LinkProvider' }
        name: { type: string, description: The name of the game store or the music service. }
    AccountLinkStart:
      type: object
      required: [returnUrl]
      properties:
        returnUrl: { $ref: '#/components/schemas/ReturnURL' }
    LinkedAccount:
      type: object
      required: [provider, displayName, isExpired, linkedAt]
      properties:
        provider: { $ref: '#/components/schemas/LinkProvider' }
        displayName: { type: string, description: 'The name of the account at the provider, or else its id there.' }
        isExpired: { type: boolean, description: The provider has ended the grant. Ask the user to link again. }
        linkedAt: { type: string, format: date-time }
        activity: { $ref: '#/components/schemas/Activity' }
    LinkedAccountList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LinkedAccount' } }
    LinkedAccountReference:
      type: object
      description: Sent to the user when a link is made, removed or expired, or its activity changes. Refetch the linked accounts.
      required: [provider]
      properties:
        provider: { $ref: '#/components/schemas/LinkProvider' }
    BotClientEvents:
      type: object
      description: The `ClientEvents` that a bot may emit. The others give `forbidden`.
      properties:
        'message:send': { $ref: '#/components/schemas/MessageSendRequest' }
        typing: { $ref: '#/components/schemas/TypingRequest' }
    BotLimits:
      type: object
      description: Like `Limits`, for bots, components and flows.
      required:
        - botNameLength
        - botDescriptionLength
        - botsPerOwner
        - botsPerServer
        - commandNameLength
        - commandDescriptionLength
        - cardTitleLength
        - cardFieldCount
        - cardFieldLength
        - componentLabelLength
        - buttonCount
        - menuOptionCount
        - flowBlockCount
        - flowTextLength
        - keywordCount
        - keywordLength
        - interactionTimeoutMs
      properties:
        botNameLength: { type: integer, enum: [32], x-enum-varnames: [Max] }
        botDescriptionLength: { type: integer, enum: [200], x-enum-varnames: [Max] }
        botsPerOwner: { type: integer, enum: [25], x-enum-varnames: [Max] }
        botsPerServer: { type: integer, enum: [25], x-enum-varnames: [Max] }
        commandNameLength: { type: integer, enum: [32], x-enum-varnames: [Max] }
        commandDescriptionLength: { type: integer, enum: [100], x-enum-varnames: [Max] }
        cardTitleLength: { type: integer, enum: [100], x-enum-varnames: [Max] }
        cardFieldCount: { type: integer, enum: [6], x-enum-varnames: [Max] }
        cardFieldLength: { type: integer, enum: [100], x-enum-varnames: [Max] }
        componentLabelLength: { type: integer, enum: [40], x-enum-varnames: [Max] }
        buttonCount: { type: integer, enum: [5], x-enum-varnames: [Max] }
        menuOptionCount: { type: integer, enum: [25], x-enum-varnames: [Max] }
        flowBlockCount: { type: integer, enum: [100], x-enum-varnames: [Max] }
        flowTextLength: { type: integer, enum: [2000], x-enum-varnames: [Max] }
        keywordCount: { type: integer, enum: [20], x-enum-varnames: [Max] }
        keywordLength: { type: integer, enum: [100], x-enum-varnames: [Max] }
        interactionTimeoutMs: { type: integer, enum: [6000], x-enum-varnames: [Max] }
    BotKind:
      type: string
      enum: [code, flow]
    BotPermission:
      type: string
      description: The values of `Permission` that a bot can ask for.
      enum: [viewChannel, sendMessages, attachFiles, addReactions, mentionEveryone, manageMessages, manageRoles, moderateMembers, kickMembers, banMembers]
    BotTemplate:
      type: string
      description: A ready-made bot.
      enum: [welcome, rolePicker, rules, inviteGuard]
    BotCommand:
      type: object
      required: [name, description]
      properties:
        name: { type: string, pattern: '^[a-z0-9_-]{1,32}$', description: Without the slash. }
        description: { type: string, maxLength: 100 }
    BotCommandList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BotCommand' }, maxItems: 50 }
    Bot:
      type: object
      description: |
        A bot as anyone sees it. Its `id` is also its user id, except for a ready-made bot in the
        directory, which becomes a separate user in each server.
      required: [id, kind, name, description, permissions, commands, serverCount]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/BotKind' }
        name: { type: string }
        description: { type: string }
        template: { $ref: '#/components/schemas/BotTemplate' }
        owner: { $ref: '#/components/schemas/User' }
        permissions:
          type: array
          items: { $ref: '#/components/schemas/BotPermission' }
          description: What it asks for. Those of a flow bot follow from its published blocks.
        commands: { type: array, items: { $ref: '#/components/schemas/BotCommand' } }
        serverCount: { type: integer }
    BotList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Bot' } }
    OwnBot:
      type: object
      required: [bot, isPublic, createdAt]
      properties:
        bot: { $ref: '#/components/schemas/Bot' }
        isPublic: { type: boolean, description: It is in the directory and anyone can add it. }
        publishedVersion: { type: integer, description: Present once a flow bot has been published. }
        createdAt: { type: string, format: date-time }
    OwnBotList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OwnBot' } }
    BotCreation:
      type: object
      description: '`template` copies a ready-made flow, in the language of the caller, into the draft of a flow bot.'
      required: [clientId, kind, name]
      properties:
        clientId: { type: string, format: uuid, description: 'Repeating it returns the same bot, with a new token.' }
        kind: { $ref: '#/components/schemas/BotKind' }
        name: { type: string, description: 1 to 32 code points after white space is trimmed and collapsed. }
        description: { type: string, description: At most 200 code points. }
        template: { $ref: '#/components/schemas/BotTemplate' }
    BotCreationResult:
      type: object
      required: [ownBot]
      properties:
        ownBot: { $ref: '#/components/schemas/OwnBot' }
        token: { type: string, description: Only for a code bot. It cannot be read again. }
    BotUpdate:
      type: object
      properties:
        name: { type: string }
        description: { type: string }
        isPublic: { type: boolean }
        permissions:
          type: array
          items: { $ref: '#/components/schemas/BotPermission' }
          description: |
            Only for a code bot, which starts with `viewChannel` and `sendMessages`. Servers that have
            the bot keep what they granted.
    BotToken:
      type: object
      required: [token]
      properties:
        token: { type: string }
    BotSettingKind:
      type: string
      enum: [role, channel]
    BotSetting:
      type: object
      description: |
        A role or channel that a flow names, and what stands for it in one server. A consent proposes
        the current choice, or else the role or text channel of that name. Failing that, it proposes
        the first public text channel, and no `targetId` for a role. Without one, installing creates a
        role called `name` with no permissions if `isAssigned`; otherwise nobody has that role. Another
        user's bot is never proposed a private channel, or an existing role to hand out.
      required: [kind, name]
      properties:
        kind: { $ref: '#/components/schemas/BotSettingKind' }
        name: { type: string }
        targetId: { type: string, format: uuid }
        isAssigned:
          type: boolean
          description: 'The flow gives or takes this role, so only a role with `isAssignable` can be chosen.'
          x-go-type-skip-optional-pointer: true
    BotConsent:
      type: object
      description: For a one-tap installation, send its `version`, `grantablePermissions` and `settings` to `installBot`.
      required: [bot, version, grantablePermissions, settings]
      properties:
        bot: { $ref: '#/components/schemas/Bot' }
        version: { type: integer, description: 'The newest version of a flow bot, or 0.' }
        grantablePermissions:
          type: array
          items: { $ref: '#/components/schemas/BotPermission' }
          description: Those of `bot.permissions` that the caller holds.
        settings: { type: array, items: { $ref: '#/components/schemas/BotSetting' } }
        installation: { $ref: '#/components/schemas/BotInstallation' }
    BotInstallationRequest:
      type: object
      required: [version, permissions, settings]
      properties:
        version: { type: integer, description: That of the consent. A newer publication gives `bot_outdated`. }
        permissions: { type: array, items: { $ref: '#/components/schemas/BotPermission' }, description: Any of `grantablePermissions`. }
        settings: { type: array, items: { $ref: '#/components/schemas/BotSetting' }, maxItems: 500, description: An omitted setting takes the proposed value. }
    BotInstallation:
      type: object
      description: Its audit entries have the bot as `targetUser`; `bot_install` and `bot_configure` also have `allowed`.
      required: [bot, permissions, installedBy, installedAt, needsReview]
      properties:
        bot: { $ref: '#/components/schemas/Bot' }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' }, description: Those of its role. }
        installedBy: { $ref: '#/components/schemas/User' }
        installedAt: { type: string, format: date-time }
        needsReview:
          type: boolean
          description: 'It has a newer version, or a role or channel that it uses was deleted. `installBot` resolves both.'
        lastRunErrorCode: { $ref: '#/components/schemas/ErrorCode' }
    BotInstallationList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BotInstallation' } }
    ChannelCommand:
      type: object
      required: [bot, name, description]
      properties:
        bot: { $ref: '#/components/schemas/User' }
        name: { type: string }
        description: { type: string }
    ChannelCommandList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChannelCommand' } }
    MessageComponents:
      type: object
      description: |
        Shown below the content in this order: card, menu, buttons. With a card, the menu and the buttons
        are inside it. All text is plain, without markup or mentions. Only a bot can send components, and
        its `content` may then be empty. An edit without `components` keeps them; `{}` removes them.
      properties:
        card: { $ref: '#/components/schemas/Card' }
        menu: { $ref: '#/components/schemas/Menu' }
        buttons: { type: array, items: { $ref: '#/components/schemas/Button' }, maxItems: 5, x-go-type-skip-optional-pointer: true }
    Card:
      type: object
      required: [title]
      properties:
        title: { type: string, description: 1 to 100 code points. }
        description: { type: string, description: 'At most 2,000 code points.', x-go-type-skip-optional-pointer: true }
        color: { type: string, pattern: '^#[0-9A-Fa-f]{6}$', description: The colour of its edge., x-go-type-skip-optional-pointer: true }
        fields: { type: array, items: { $ref: '#/components/schemas/CardField' }, description: At most 6., x-go-type-skip-optional-pointer: true }
    CardField:
      type: object
      description: Both texts have 1 to 100 code points.
      required: [name, value]
      properties:
        name: { type: string }
        value: { type: string }
    ComponentId:
      type: string
      pattern: '^[A-Za-z0-9_:.-]{1,64}$'
      description: Unique in its message or flow.
    ButtonStyle:
      type: string
      enum: [primary, secondary, danger]
    Button:
      type: object
      required: [id, label]
      properties:
        id: { $ref: '#/components/schemas/ComponentId' }
        label: { type: string, description: 1 to 40 code points. }
        style: { $ref: '#/components/schemas/ButtonStyle' }
        isDisabled: { type: boolean, x-go-type-skip-optional-pointer: true }
    Menu:
      type: object
      required: [id, options]
      properties:
        id: { $ref: '#/components/schemas/ComponentId' }
        placeholder: { type: string, description: At most 40 code points., x-go-type-skip-optional-pointer: true }
        options: { type: array, items: { $ref: '#/components/schemas/MenuOption' }, minItems: 1, maxItems: 25 }
        isDisabled: { type: boolean, x-go-type-skip-optional-pointer: true }
    MenuOption:
      type: object
      required: [id, label]
      properties:
        id: { $ref: '#/components/schemas/ComponentId' }
        label: { type: string, description: 1 to 40 code points. }
    InteractionType:
      type: string
      enum: [command, button, menu]
    InteractionRequest:
      type: object
      description: |
        A command has `botId`, `command` and optionally `text`. A button has `messageId` and
        `componentId`. A menu also has `optionId`.
      required: [id, type]
      properties:
        id: { type: string, format: uuid, description: Chosen by the client. Repeating it does nothing. }
        type: { $ref: '#/components/schemas/InteractionType' }
        botId: { type: string, format: uuid }
        command: { type: string, maxLength: 32, description: Without the slash., x-go-type-skip-optional-pointer: true }
        text: { type: string, maxLength: 4000, description: 'What follows the command, with mentions as in a message.', x-go-type-skip-optional-pointer: true }
        messageId: { type: string, format: uuid }
        componentId: { type: string, maxLength: 64, x-go-type-skip-optional-pointer: true }
        optionId: { type: string, maxLength: 64, x-go-type-skip-optional-pointer: true }
    Interaction:
      type: object
      description: Sent to a code bot, with the fields of its `InteractionRequest`. The backend has verified all but `text`.
      required: [id, type, serverId, channelId, actor]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/InteractionType' }
        serverId: { type: string, format: uuid }
        channelId: { type: string, format: uuid }
        actor: { $ref: '#/components/schemas/InteractionActor' }
        command: { type: string, x-go-type-skip-optional-pointer: true }
        text: { type: string, x-go-type-skip-optional-pointer: true }
        messageId: { type: string, format: uuid }
        componentId: { type: string, x-go-type-skip-optional-pointer: true }
        optionId: { type: string, x-go-type-skip-optional-pointer: true }
    InteractionActor:
      type: object
      required: [user, roleIds, permissions]
      properties:
        user: { $ref: '#/components/schemas/User' }
        nickname: { type: string }
        roleIds: { type: array, items: { type: string, format: uuid } }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' }, description: Effective in the channel. }
    InteractionResponse:
      type: object
      description: With `content` or `card`, the member gets a private reply.
      properties:
        content: { type: string, x-go-type-skip-optional-pointer: true }
        card: { $ref: '#/components/schemas/Card' }
    InteractionEnd:
      type: object
      description: Sent to the member who interacted. `errorCode` says why a flow stopped.
      required: [id, channelId]
      properties:
        id: { type: string, format: uuid }
        channelId: { type: string, format: uuid }
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
    PrivateReply:
      type: object
      description: |
        A bot's message that only its recipient sees. It is not stored, has no mentions, and can also
        arrive without an interaction, when a flow answers a keyword.
      required: [id, channelId, author, content, createdAt]
      properties:
        id: { type: string, format: uuid }
        channelId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/User' }
        content: { type: string }
        card: { $ref: '#/components/schemas/Card' }
        createdAt: { type: string, format: date-time }
    Flow:
      type: object
      description: |
        The ids of all triggers, blocks, buttons and options are distinct. Triggers and blocks together
        number at most 100. Roles and channels are given by name, ignoring case; each server chooses what
        a name stands for (`BotSetting`). Texts and labels can hold `FlowVariable`s. A flow's messages
        mention nobody.
      required: [scripts]
      properties:
        scripts: { type: array, items: { $ref: '#/components/schemas/FlowScript' } }
    FlowScript:
      type: object
      required: [trigger, blocks]
      properties:
        trigger: { $ref: '#/components/schemas/FlowTrigger' }
        blocks: { type: array, items: { $ref: '#/components/schemas/FlowBlock' } }
    FlowTriggerType:
      type: string
      description: |
        The `FlowTrigger` fields of each type; `?` marks an optional one.
        - `command`: command, description?.
        - `keyword`: keywords. A new or edited message has one as a whole word or phrase, ignoring case.
        - `memberJoined`, `botAdded`: none. They have no channel, so their messages need `channelName`.
        - `button`: componentId, the id of a button of this flow.
        - `menuChoice`: componentId, the id of an option, or of the block that has the menu for any option.

        `button` and `menuChoice` scripts run after the `blocks` of that button or option.
      enum: [command, keyword, memberJoined, botAdded, button, menuChoice]
    FlowTrigger:
      type: object
      required: [id, type]
      properties:
        id: { $ref: '#/components/schemas/ComponentId' }
        type: { $ref: '#/components/schemas/FlowTriggerType' }
        command: { type: string, description: '1 to 32 of `a-z0-9_-`. Case, outer white space and a leading slash are ignored.', x-go-type-skip-optional-pointer: true }
        description: { type: string, description: At most 100 code points., x-go-type-skip-optional-pointer: true }
        keywords: { type: array, items: { type: string }, description: '1 to 20, each of at most 100 code points.', x-go-type-skip-optional-pointer: true }
        componentId: { type: string, x-go-type-skip-optional-pointer: true }
    FlowBlockType:
      type: string
      description: |
        The `FlowBlock` fields of each type; `?` marks an optional one. Other fields are ignored.
        - `hasRole`: roleName. `inChannel`: channelName. Both run thenBlocks? or elseBlocks?, then the next block.
        - `sendMessage`: text. `sendCard`: card, text?, buttons?, options?, placeholder?. `sendButtons`:
          buttons, text?. `sendMenu`: options, placeholder?, text?. All four take channelName?, which
          defaults to the channel of the trigger.
        - `replyPrivately`: text. `addRole`, `removeRole`: roleName. All three apply to the acting member.
        - `deleteMessage`: none. It deletes the message with the keyword, or else the one with the component.
        - `warn`: text, the reason. `mute`: durationSec, text?. `kick`, `ban`: text?. All four apply to the
          target: the author of a keyword, the member who joined, or the first member mentioned after a
          command. A button or menu keeps the target of the run that sent it.

        After a command, button or menu, the last five also require that the acting member may do it.
      enum: [hasRole, inChannel, sendMessage, sendCard, sendButtons, sendMenu, replyPrivately, addRole, removeRole, deleteMessage, warn, mute, kick, ban]
    FlowBlock:
      type: object
      required: [id, type]
      properties:
        id: { $ref: '#/components/schemas/ComponentId' }
        type: { $ref: '#/components/schemas/FlowBlockType' }
        text: { type: string, description: 'At most 2,000 code points, or 500 for a reason.', x-go-type-skip-optional-pointer: true }
        card: { $ref: '#/components/schemas/Card' }
        buttons: { type: array, items: { $ref: '#/components/schemas/FlowChoice' }, description: At most 5., x-go-type-skip-optional-pointer: true }
        options: { type: array, items: { $ref: '#/components/schemas/FlowChoice' }, description: At most 25., x-go-type-skip-optional-pointer: true }
        placeholder: { type: string, x-go-type-skip-optional-pointer: true }
        roleName: { type: string, x-go-type-skip-optional-pointer: true }
        channelName: { type: string, x-go-type-skip-optional-pointer: true }
        durationSec: { type: integer, description: From 1 second to 365 days., x-go-type-skip-optional-pointer: true }
        thenBlocks: { type: array, items: { $ref: '#/components/schemas/FlowBlock' }, x-go-type-skip-optional-pointer: true }
        elseBlocks: { type: array, items: { $ref: '#/components/schemas/FlowBlock' }, x-go-type-skip-optional-pointer: true }
    FlowChoice:
      type: object
      description: A button or a menu option, with the branch that runs when a member picks it.
      required: [id, label, blocks]
      properties:
        id: { $ref: '#/components/schemas/ComponentId' }
        label: { type: string, description: 1 to 40 code points. }
        style: { $ref: '#/components/schemas/ButtonStyle' }
        blocks: { type: array, items: { $ref: '#/components/schemas/FlowBlock' } }
    FlowVariable:
      type: string
      description: |
        Written in braces, as `{user}`. `user` and `target` are the names of the acting member and the
        target, `text` is what follows a command without the mention of the target, and `choice` is the label of the button or option.
        `{role:NAME}` is the name of the role that stands for NAME. Other text in braces stays as it is.
      enum: [user, server, channel, text, choice, target]
    FlowProblemCode:
      type: string
      description: |
        - `flow_empty` has no block id. `too_many_blocks` names the first block past the limit.
        - `script_empty`: a trigger without blocks. `cycle`: a trigger that only its own script can fire.
        - `component_missing`: the `componentId` of a trigger names no button, or no menu or option.
        - `channel_required`: it needs `channelName`, or a trigger that has a channel.
        - `trigger_unsupported`: the trigger has no channel, message or target for this block.
        - `too_many_items`: keywords, fields, buttons or options. `choices_required`: no button or option.
      enum:
        - flow_empty
        - too_many_blocks
        - duplicate_id
        - cycle
        - script_empty
        - command_invalid
        - command_duplicate
        - keywords_required
        - component_missing
        - text_required
        - text_too_long
        - title_required
        - label_required
        - choices_required
        - too_many_items
        - role_required
        - channel_required
        - duration_invalid
        - trigger_unsupported
    FlowProblem:
      type: object
      required: [code]
      properties:
        blockId: { type: string, description: A trigger or a block; never a button or an option., x-go-type-skip-optional-pointer: true }
        code: { $ref: '#/components/schemas/FlowProblemCode' }
        limit: { type: integer, description: 'Present with `too_many_blocks`, `text_too_long` and `too_many_items`.', x-go-type-skip-optional-pointer: true }
    FlowDraft:
      type: object
      required: [flow, problems, savedAt, isPublished]
      properties:
        flow: { $ref: '#/components/schemas/Flow' }
        problems: { type: array, items: { $ref: '#/components/schemas/FlowProblem' } }
        savedAt: { type: string, format: date-time }
        isPublished: { type: boolean, description: It equals the newest version. }
    FlowVersion:
      type: object
      required: [version, flow, publishedAt]
      properties:
        version: { type: integer }
        flow: { $ref: '#/components/schemas/Flow' }
        publishedAt: { type: string, format: date-time }
    FlowVersionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FlowVersion' } }
    FlowPublication:
      type: object
      required: [version, serversToReview]
      properties:
        version: { type: integer }
        serversToReview:
          type: array
          items: { $ref: '#/components/schemas/ServerSummary' }
          description: The servers that the caller manages and that need the consent screen for this version.
    FlowTestRequest:
      type: object
      description: The caller is the acting member and the target.
      required: [flow, startId]
      properties:
        flow: { $ref: '#/components/schemas/Flow' }
        startId: { type: string, description: 'The id of a trigger, a button or an option (`not_found`).' }
        serverName: { type: string, maxLength: 100, description: 'The value of `{server}`.', x-go-type-skip-optional-pointer: true }
        channelName: { type: string, maxLength: 100, description: 'The value of `{channel}`, which `inChannel` compares too.', x-go-type-skip-optional-pointer: true }
        roleNames: { type: array, items: { type: string }, maxItems: 100, description: The roles that `hasRole` finds., x-go-type-skip-optional-pointer: true }
        text: { type: string, maxLength: 4000, description: 'The value of `{text}`.', x-go-type-skip-optional-pointer: true }
    FlowTestResult:
      type: object
      required: [steps]
      properties:
        steps: { type: array, items: { $ref: '#/components/schemas/FlowStep' } }
    FlowStep:
      type: object
      description: One block that ran. Only a test has `text` and `components`, with their variables filled in.
      required: [blockId, type]
      properties:
        blockId: { type: string }
        type: { $ref: '#/components/schemas/FlowBlockType' }
        isMet: { type: boolean, description: The result of a condition. }
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
        text: { type: string, x-go-type-skip-optional-pointer: true }
        components: { $ref: '#/components/schemas/MessageComponents' }
    FlowRun:
      type: object
      description: A run stops at its first failure; it then has `errorCode`, as has its last step.
      required: [id, version, server, triggerType, startId, steps, durationMs, startedAt]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        server: { $ref: '#/components/schemas/ServerSummary' }
        triggerType: { $ref: '#/components/schemas/FlowTriggerType' }
        startId: { type: string, description: 'The id of the trigger, button or option.' }
        steps: { type: array, items: { $ref: '#/components/schemas/FlowStep' } }
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
        durationMs: { type: integer }
        startedAt: { type: string, format: date-time }
    FlowRunPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FlowRun' } }
        nextCursor: { type: string, description: Absent on the last page. }
