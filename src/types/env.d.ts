// Inlined from .env by react-native-dotenv. See babel.config.js.
declare module '@env' {
  export const FIREBASE_API_KEY: string;
  export const FIREBASE_PROJECT_ID: string;
}
