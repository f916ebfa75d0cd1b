export * from './readAdvert';
export * from './readTitle';
export * from './types';
