export * from './readAdvert';
export * from './types';
