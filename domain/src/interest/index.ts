export * from './contactMessage';
export * from './freshness';
