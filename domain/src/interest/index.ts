export * from './contactMessage';
export * from './quickQuestions';
export * from './quotes';
export * from './reminders';
export * from './savedSearches';
export * from './shareText';
export * from './whatsappLink';
