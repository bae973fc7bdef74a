/** react-native-dotenv inlines this at build time; see babel.config.js. */
declare module '@env' {
  export const GEOCODER_URL: string | undefined;
}
