/** Some of the accounts that backend/dev/seed creates. The backend prints all of them. */
export const TEST_LOGIN_EMAILS = [
  'kestrel@example.com',
  'toastie@example.com',
  'mikaflick@example.com',
] as const;
