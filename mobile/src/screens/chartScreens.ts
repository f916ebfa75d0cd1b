// One web chunk for both. What two chunks share is loaded with Home, and these two share the drawing library.
export { default as ListingStatsScreen } from './ListingStatsScreen';
export { default as StatisticsScreen } from './StatisticsScreen';
