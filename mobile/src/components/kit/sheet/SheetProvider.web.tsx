export { Fragment as SheetProvider } from 'react';
