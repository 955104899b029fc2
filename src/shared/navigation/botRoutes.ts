export type BotRoutes = Record<never, never>;
