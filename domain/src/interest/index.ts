export * from './contactMessage';
export * from './reminders';
