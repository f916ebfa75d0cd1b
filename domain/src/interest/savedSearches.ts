export const MAX_SAVED_SEARCHES = 50;
