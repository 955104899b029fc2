/** The queries that contain the token balance. A change through one makes the other stale. */
export const tokenQueryKeys = { quests: ['quests'], shop: ['shop'] };
