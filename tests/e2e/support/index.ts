export * from './accessibility';
export * from './fixtures';
