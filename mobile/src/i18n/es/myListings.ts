export const myListings = {};
