export * from './distance';
export * from './gazetteer';
export * from './lookup';
export { placeKey } from './names';
export * from './search';
