/** react-native-dotenv inlines these values at build time, from the environment or `.env`. */
declare module '@env' {
  export const API_URL: string | undefined;
}
