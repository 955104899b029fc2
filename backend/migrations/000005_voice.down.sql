DROP TABLE voice_settings, voice_participants, voice_rooms;
