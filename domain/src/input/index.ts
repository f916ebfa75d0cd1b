export * from './amount';
export * from './email';
export * from './hideOwnPhones';
export * from './hidePhones';
export * from './phone';
export * from './problems';
export * from './rfc';
