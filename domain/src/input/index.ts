export * from './amount';
export * from './email';
export * from './hideOwnPhones';
export * from './hidePhones';
export * from './identity';
export * from './phone';
export * from './problems';
export * from './rfc';
