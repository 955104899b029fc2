version: '2'
sql:
  - engine: postgresql
    schema: ../../migrations
    queries: queries
    gen:
      go:
        package: database
        out: .
        sql_package: pgx/v5
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        output_db_file_name: db.gen.go
        output_models_file_name: models.gen.go
        output_copyfrom_file_name: copyfrom.gen.go
        output_files_suffix: .gen.go
        rename:
          override_target_ids: OverrideTargetIDs
          role_ids: RoleIDs
          session_ids: SessionIDs
          user_ids: UserIDs
          author_ids: AuthorIDs
          client_ids: ClientIDs
          ids: IDs
          mention_ids: MentionIDs
          other_ids: OtherIDs
          ringing_ids: RingingIDs
          channel_ids: ChannelIDs
          category_ids: CategoryIDs
          hidden_channel_ids: HiddenChannelIDs
        overrides:
          - { column: users.appearance, go_type: { type: Appearance } }
          # uuid.Nil stands for the missing server of a direct channel.
          - { column: channels.server_id, go_type: github.com/google/uuid.UUID }
          - { column: channel_access.server_id, go_type: github.com/google/uuid.UUID }
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - { db_type: timestamptz, go_type: time.Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - { db_type: pg_catalog.int4, go_type: { type: int } }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
