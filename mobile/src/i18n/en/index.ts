import { account } from './account';
import { auth } from './auth';
import { browse } from './browse';
import { common } from './common';
import { favorites } from './favorites';
import { imports } from './imports';
import { insights } from './insights';
import { leads } from './leads';
import { listing } from './listing';
import { matching } from './matching';
import { myListings } from './myListings';
import { notifications } from './notifications';
import { posting } from './posting';
import { sales } from './sales';
import { statistics } from './statistics';
import { tradeTerms } from './tradeTerms';
import { trust } from './trust';

export const en = {
    account,
    auth,
    browse,
    common,
    favorites,
    imports,
    insights,
    leads,
    listing,
    matching,
    myListings,
    notifications,
    posting,
    sales,
    statistics,
    tradeTerms,
    trust,
};
