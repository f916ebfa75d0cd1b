import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParams } from './params/account';
import type { BrowseParams } from './params/browse';
import type { InterestParams } from './params/interest';
import type { PostingParams } from './params/posting';
import type { StatisticsParams } from './params/statistics';
import type { TabParams } from './params/tabs';
import type { TrustParams } from './params/trust';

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
