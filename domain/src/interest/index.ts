export * from './contactMessage';
export * from './reminders';
export * from './savedSearches';
