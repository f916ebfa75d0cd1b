export * from './columnRoles';
export * from './limits';
export * from './pastedRows';
export * from './repricing';
