export * from './attributes';
export * from './colors';
export * from './pricing';
export * from './status';
export * from './terms';
export * from './tradeTerms';
