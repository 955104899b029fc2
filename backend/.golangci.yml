version: '2'

formatters:
  enable: [gofumpt, goimports]
  settings:
    gofumpt:
      module-path: fivestack/backend
    goimports:
      local-prefixes: [fivestack/backend]

linters:
  enable:
    - bodyclose
    - depguard
    - errorlint
    - misspell
    - revive
    - sloglint
    - testifylint
    - unconvert
    - usestdlibvars
  exclusions:
    presets: [std-error-handling]
    rules:
      # The router embeds every feature's handler, so a call names the handler that it means.
      - { path: internal/app/, linters: [staticcheck], text: QF1008 }
  settings:
    depguard:
      # A package imports only lower layers. In lax mode, the longest matching prefix decides.
      # Add a new package to the files of its layer, and to the allow lists of the higher ones.
      rules:
        production:
          list-mode: lax
          files: ['**/cmd/**', '**/internal/**', '!**/internal/testsupport/**', '!$test']
          deny:
            - { pkg: fivestack/backend/dev, desc: production code must not import dev code }
            - { pkg: fivestack/backend/internal/testsupport, desc: only tests import test support }
        layer-0:
          list-mode: lax
          files: ['**/internal/{api,batch,config,database,event,task,translation}/*.go', '!$test']
          allow:
            - fivestack/backend/internal/batch
          deny:
            - { pkg: fivestack/backend/internal, desc: layer 0 imports only lower layers }
        layer-1:
          list-mode: lax
          files: ['**/internal/{applink,audit,auth,contentfilter,mail,markup,oauthflow,permission,picture,push,ratelimit,realtime,storage}/*.go', '!$test']
          allow:
            - fivestack/backend/internal/api
            - fivestack/backend/internal/batch
            - fivestack/backend/internal/config
            - fivestack/backend/internal/database
            - fivestack/backend/internal/event
            - fivestack/backend/internal/task
            - fivestack/backend/internal/translation
          deny:
            - { pkg: fivestack/backend/internal, desc: layer 1 imports only lower layers }
        layer-2:
          list-mode: lax
          files: ['**/internal/{admin,attachment,icon,quest,report,shop,user}/*.go', '!$test']
          allow:
            - fivestack/backend/internal/api
            - fivestack/backend/internal/applink
            - fivestack/backend/internal/audit
            - fivestack/backend/internal/auth
            - fivestack/backend/internal/batch
            - fivestack/backend/internal/config
            - fivestack/backend/internal/contentfilter
            - fivestack/backend/internal/database
            - fivestack/backend/internal/event
            - fivestack/backend/internal/mail
            - fivestack/backend/internal/markup
            - fivestack/backend/internal/oauthflow
            - fivestack/backend/internal/permission
            - fivestack/backend/internal/picture
            - fivestack/backend/internal/push
            - fivestack/backend/internal/ratelimit
            - fivestack/backend/internal/realtime
            - fivestack/backend/internal/storage
            - fivestack/backend/internal/task
            - fivestack/backend/internal/translation
          deny:
            - { pkg: fivestack/backend/internal, desc: layer 2 imports only lower layers }
        layer-3:
          list-mode: lax
          files: ['**/internal/{channel,dm,friend,linkedaccount,member,message,profile,role,server,socialsignin,unread,voice}/*.go', '!$test']
          allow:
            - fivestack/backend/internal/admin
            - fivestack/backend/internal/api
            - fivestack/backend/internal/applink
            - fivestack/backend/internal/attachment
            - fivestack/backend/internal/audit
            - fivestack/backend/internal/auth
            - fivestack/backend/internal/batch
            - fivestack/backend/internal/config
            - fivestack/backend/internal/contentfilter
            - fivestack/backend/internal/database
            - fivestack/backend/internal/event
            - fivestack/backend/internal/icon
            - fivestack/backend/internal/mail
            - fivestack/backend/internal/markup
            - fivestack/backend/internal/oauthflow
            - fivestack/backend/internal/permission
            - fivestack/backend/internal/picture
            - fivestack/backend/internal/push
            - fivestack/backend/internal/quest
            - fivestack/backend/internal/ratelimit
            - fivestack/backend/internal/realtime
            - fivestack/backend/internal/report
            - fivestack/backend/internal/shop
            - fivestack/backend/internal/storage
            - fivestack/backend/internal/task
            - fivestack/backend/internal/translation
            - fivestack/backend/internal/user
          deny:
            - { pkg: fivestack/backend/internal, desc: layer 3 imports only lower layers }
        layer-4:
          list-mode: lax
          files: ['**/internal/{call,matchmaking,moderation,serverimport,ticket}/*.go', '!$test']
          allow:
            - fivestack/backend/internal/admin
            - fivestack/backend/internal/api
            - fivestack/backend/internal/applink
            - fivestack/backend/internal/attachment
            - fivestack/backend/internal/audit
            - fivestack/backend/internal/auth
            - fivestack/backend/internal/batch
            - fivestack/backend/internal/channel
            - fivestack/backend/internal/config
            - fivestack/backend/internal/contentfilter
            - fivestack/backend/internal/database
            - fivestack/backend/internal/dm
            - fivestack/backend/internal/event
            - fivestack/backend/internal/friend
            - fivestack/backend/internal/icon
            - fivestack/backend/internal/linkedaccount
            - fivestack/backend/internal/mail
            - fivestack/backend/internal/markup
            - fivestack/backend/internal/member
            - fivestack/backend/internal/message
            - fivestack/backend/internal/oauthflow
            - fivestack/backend/internal/permission
            - fivestack/backend/internal/picture
            - fivestack/backend/internal/profile
            - fivestack/backend/internal/push
            - fivestack/backend/internal/quest
            - fivestack/backend/internal/ratelimit
            - fivestack/backend/internal/realtime
            - fivestack/backend/internal/report
            - fivestack/backend/internal/role
            - fivestack/backend/internal/server
            - fivestack/backend/internal/shop
            - fivestack/backend/internal/socialsignin
            - fivestack/backend/internal/storage
            - fivestack/backend/internal/task
            - fivestack/backend/internal/translation
            - fivestack/backend/internal/unread
            - fivestack/backend/internal/user
            - fivestack/backend/internal/voice
          deny:
            - { pkg: fivestack/backend/internal, desc: layer 4 imports only lower layers }
        layer-5:
          list-mode: lax
          files: ['**/internal/{account,bot,safetyconsole}/*.go', '!$test']
          allow:
            - fivestack/backend/internal/admin
            - fivestack/backend/internal/api
            - fivestack/backend/internal/applink
            - fivestack/backend/internal/attachment
            - fivestack/backend/internal/audit
            - fivestack/backend/internal/auth
            - fivestack/backend/internal/batch
            - fivestack/backend/internal/call
            - fivestack/backend/internal/channel
            - fivestack/backend/internal/config
            - fivestack/backend/internal/contentfilter
            - fivestack/backend/internal/database
            - fivestack/backend/internal/dm
            - fivestack/backend/internal/event
            - fivestack/backend/internal/friend
            - fivestack/backend/internal/icon
            - fivestack/backend/internal/linkedaccount
            - fivestack/backend/internal/mail
            - fivestack/backend/internal/markup
            - fivestack/backend/internal/matchmaking
            - fivestack/backend/internal/member
            - fivestack/backend/internal/message
            - fivestack/backend/internal/moderation
            - fivestack/backend/internal/oauthflow
            - fivestack/backend/internal/permission
            - fivestack/backend/internal/picture
            - fivestack/backend/internal/profile
            - fivestack/backend/internal/push
            - fivestack/backend/internal/quest
            - fivestack/backend/internal/ratelimit
            - fivestack/backend/internal/realtime
            - fivestack/backend/internal/report
            - fivestack/backend/internal/role
            - fivestack/backend/internal/server
            - fivestack/backend/internal/serverimport
            - fivestack/backend/internal/shop
            - fivestack/backend/internal/socialsignin
            - fivestack/backend/internal/storage
            - fivestack/backend/internal/task
            - fivestack/backend/internal/translation
            - fivestack/backend/internal/ticket
            - fivestack/backend/internal/unread
            - fivestack/backend/internal/user
            - fivestack/backend/internal/voice
            - fivestack/backend/internal/bot/
            - fivestack/backend/internal/call
            - fivestack/backend/internal/channel
            - fivestack/backend/internal/batch
            - fivestack/backend/internal/config
            - fivestack/backend/internal/contentfilter
            - fivestack/backend/internal/database
            - fivestack/backend/internal/dm
            - fivestack/backend/internal/event
            - fivestack/backend/internal/friend
            - fivestack/backend/internal/linkedaccount
            - fivestack/backend/internal/mail
            - fivestack/backend/internal/markup
            - fivestack/backend/internal/matchmaking
            - fivestack/backend/internal/member
            - fivestack/backend/internal/message
            - fivestack/backend/internal/moderation
            - fivestack/backend/internal/permission
            - fivestack/backend/internal/picture
            - fivestack/backend/internal/push
            - fivestack/backend/internal/quest
            - fivestack/backend/internal/ratelimit
            - fivestack/backend/internal/realtime
            - fivestack/backend/internal/report
            - fivestack/backend/internal/role
            - fivestack/backend/internal/server
            - fivestack/backend/internal/serverimport
            - fivestack/backend/internal/shop
            - fivestack/backend/internal/socialsignin
            - fivestack/backend/internal/storage
            - fivestack/backend/internal/task
            - fivestack/backend/internal/translation
            - fivestack/backend/internal/ticket
            - fivestack/backend/internal/unread
            - fivestack/backend/internal/user
            - fivestack/backend/internal/voice
          deny:
            - { pkg: fivestack/backend/internal, desc: layer 5 imports only lower layers }
