DROP TABLE refresh_tokens, sessions, sign_in_codes, users;
