import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParams } from './routes/account.routes';
import type { BrowseParams } from './routes/browse.routes';
import type { InterestParams } from './routes/interest.routes';
import type { PostingParams } from './routes/posting.routes';
import type { StatisticsParams } from './routes/statistics.routes';
import type { TrustParams } from './routes/trust.routes';
import type { TabParams } from './routes/tabs.routes';

type StackParams = AccountParams & BrowseParams & InterestParams & PostingParams & StatisticsParams & TrustParams;
export type RootParams = StackParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
    // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation()`
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type
        interface RootParamList extends RootParams {}
    }
}
