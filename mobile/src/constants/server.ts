/** Where the API is. The web app is served by it; a phone is told when the app is built. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000').replace(/\/+$/, '');
