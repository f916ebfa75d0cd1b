/** Where the API is. Only a development build can get the default: metro.config.js refuses a release without one. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000').replace(/\/+$/, '');
