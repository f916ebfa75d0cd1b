// One web chunk for both, since they share the file picker and the import's calls.
export { default as ImportScreen } from '../../screens/ImportScreen';
export { default as PriceListScreen } from '../../screens/PriceListScreen';
