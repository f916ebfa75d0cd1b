export type TabParams = {
    Home: undefined;
    Favorites: undefined;
    MyListings: undefined;
    Account: undefined;
};
