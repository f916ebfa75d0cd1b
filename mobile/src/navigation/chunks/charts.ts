// One web chunk for both. What two chunks share comes with every lazy screen, and these share the drawing library.
export { default as ListingStatsScreen } from '../../screens/ListingStatsScreen';
export { default as StatisticsScreen } from '../../screens/StatisticsScreen';
