/** expo-localization would also work out number formats for each of the browser's languages, which is slow. */
export const deviceLanguageTag = () => navigator.language;
