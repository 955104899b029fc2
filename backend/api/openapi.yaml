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
      summary: Set the username or the language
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
  /servers/{serverId}/audit-entries:
    parameters:
      - $ref: '#/components/parameters/ServerId'
    get:
      operationId: listAuditEntries
      tags: [audit]
      summary: List audit entries, newest first, 50 a page
      description: Requires `viewAuditLog`.
      parameters:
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
        except to a member of the server.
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
      description: Deleted messages are omitted.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Failure' }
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
    delete:
      operationId: deleteMessage
      tags: [message]
      summary: Delete a message
      description: Another author's message requires `manageMessages`. Repeating a deletion succeeds.
      responses:
        '204': { description: The message is deleted. }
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
components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    ServerId: { name: serverId, in: path, required: true, schema: { type: string, format: uuid } }
    ChannelId: { name: channelId, in: path, required: true, schema: { type: string, format: uuid } }
    MessageId: { name: messageId, in: path, required: true, schema: { type: string, format: uuid } }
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
        retryAfterMs: { type: integer, description: Present with `rate_limited`. }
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
        - voice_room_full
        - voice_expired
        - voice_replaced
        - message_empty
        - message_too_long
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
      enum: [en, es]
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
        id: { type: string, format: uuid }
        email: { type: string }
        appearance: { $ref: '#/components/schemas/Appearance' }
        username: { type: string, description: Absent until the user has chosen one. }
        locale: { $ref: '#/components/schemas/Locale' }
        createdAt: { type: string, format: date-time }
    AccountUpdate:
      type: object
      properties:
        username:
          type: string
          description: |
            3 to 32 ASCII letters, digits, `_` or `.`, unique ignoring case. Surrounding white space
            and a leading `@` are removed.
        locale: { $ref: '#/components/schemas/Locale' }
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
    ServerList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ServerSummary' } }
    Server:
      type: object
      required: [id, name, ownerId, memberCount, permissions, categories, channels, roles, createdAt]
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
        createdAt: { type: string, format: date-time }
    Category:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    ChannelType:
      type: string
      enum: [text, voice, match]
    Channel:
      type: object
      required: [id, type, name, isPrivate, permissions]
      properties:
        id: { type: string, format: uuid }
        categoryId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/ChannelType' }
        name: { type: string }
        isPrivate: { type: boolean, description: The @everyone override denies `viewChannel`. }
        permissions:
          type: array
          description: The caller's effective permissions, limited to those that apply to a channel.
          items: { $ref: '#/components/schemas/Permission' }
    Role:
      type: object
      required: [id, name, permissions]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        color: { type: string, pattern: '^#[0-9A-F]{6}$' }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }

    InviteCreation:
      type: object
      properties:
        expiresInSeconds:
          { type: integer, minimum: 60, maximum: 2592000, description: Absent means no expiry. }
        maxUses: { type: integer, minimum: 1, maximum: 1000, description: Absent means no limit. }
    Invite:
      type: object
      required: [code, url, serverId, uses]
      properties:
        code: { type: string }
        url: { type: string, description: 'The link to share: `PUBLIC_URL/invite/CODE`.' }
        serverId: { type: string, format: uuid }
        uses: { type: integer }
        maxUses: { type: integer }
        expiresAt: { type: string, format: date-time }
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
      description: The target is the server, the server, and the message's author respectively.
      enum: [server_create, invite_create, message_delete]
    AuditDetail:
      type: object
      properties:
        serverName: { type: string }
        channelName: { type: string }
        maxUses: { type: integer }
        expiresAt: { type: string, format: date-time }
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
        id: { type: string, format: uuid }
        channelId: { type: string, format: uuid }
        sequence:
          type: integer
          format: int64
          description: Increases by one per message of the channel, in commit order.
        revision: { type: integer, description: Starts at 0 and increases with each edit. }
        clientId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/User' }
        content: { type: string }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
        deletedAt:
          type: string
          format: date-time
          description: Only in the reply to a repeated send of a deleted message; `content` is then empty.
    MessagePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, description: Absent on the last page. }
    MessageContent:
      type: string
      description: 1 to 4,000 code points, after CRLF becomes LF and surrounding white space is removed.
    MessageCreation:
      type: object
      required: [clientId, content]
      properties:
        clientId:
          type: string
          format: uuid
          description: Unique per author. Repeating it returns the original message.
        content: { $ref: '#/components/schemas/MessageContent' }
    MessageUpdate:
      type: object
      required: [content]
      properties:
        content: { $ref: '#/components/schemas/MessageContent' }

    Appearance:
      type: object
      x-go-type-skip-optional-pointer: true
      description: |
        The ids of the equipped cosmetics.
      properties:
        banner: { type: string, x-go-type-skip-optional-pointer: true }
        frame: { type: string, x-go-type-skip-optional-pointer: true }
        nameColor: { type: string, x-go-type-skip-optional-pointer: true }
    BackendConfig:
      type: object
      required: [isPushConfigured]
      properties:
        isPushConfigured: { type: boolean, description: 'When false, only a connected app is notified.' }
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
      enum: [voice_minutes, team_match]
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
        revision:
          { type: integer, format: int64, description: The highest revision is the current state. }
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
      required: ['message:send', typing, 'voice:join', 'voice:update', 'voice:leave', 'voice:signal']
      properties:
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
      description: Events that the backend emits. Concurrent events can arrive in any order.
      required:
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
      properties:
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
    MessageSendRequest:
      type: object
      required: [channelId, clientId, content]
      properties:
        channelId: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        content: { $ref: '#/components/schemas/MessageContent' }
    MessageDeletion:
      type: object
      required: [id, channelId]
      properties:
        id: { type: string, format: uuid }
        channelId: { type: string, format: uuid }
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
    MemberJoin:
      type: object
      required: [serverId, user, memberCount]
      properties:
        serverId: { type: string, format: uuid }
        user: { $ref: '#/components/schemas/User' }
        memberCount: { type: integer }
