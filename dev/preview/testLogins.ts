/** The accounts that backend/dev seeds. */
export const TEST_LOGIN_EMAILS: readonly string[] = [];
