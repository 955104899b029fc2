// react-native-dotenv inlines these values at bundle time; see babel.config.js.

declare module '@env' {
  export const API_URL: string;
}

declare module '@env/optional' {
  export const SENTRY_DSN: string | undefined;
}
