export * from './attributes';
export * from './status';
export * from './terms';
