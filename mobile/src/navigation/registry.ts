import { accountScreens } from './routes/account.routes';
import { browseScreens } from './routes/browse.routes';
import { interestScreens } from './routes/interest.routes';
import { postingScreens } from './routes/posting.routes';
import { statisticsScreens } from './routes/statistics.routes';
import { tabScreens } from './routes/tabs.routes';
import { trustScreens } from './routes/trust.routes';
import type { ScreenEntry } from './screenTable';

export const STACK_SCREENS: Record<string, ScreenEntry> = {
    ...accountScreens,
    ...browseScreens,
    ...postingScreens,
    ...interestScreens,
    ...statisticsScreens,
    ...trustScreens,
};

export const ALL_SCREENS: Record<string, ScreenEntry> = { ...STACK_SCREENS, ...tabScreens };
