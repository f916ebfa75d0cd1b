import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { block } from '../../services/blocks';
import type { Decision } from '../../services/moderation';
import { navigationRef } from '../../services/navigation/navigationRef';
import { requireAccount } from '../../services/navigation/signInFlow';
import { currentUser, useUser } from '../../stores/session';
import { ActionSheet } from '../kit';
import { decisionAction } from './decisionAction';
import { ReportSheet } from './ReportSheet';

export interface TrustTarget {
    posterId: string;
    posterName: string;
    listingId?: string;
}

export interface TrustSheetsProps extends TrustTarget {
    visible: boolean;
    onClose: () => void;
}

// All the way, since the screens in between may show the blocked member too.
const backToTabs = () => navigationRef.dispatch(StackActions.popTo('Tabs'));

export function TrustSheets({ posterId, posterName, listingId, visible, onClose }: TrustSheetsProps) {
    const { trust } = useTexts();
    const isModerator = useUser()?.role === 'moderator';
    const disabledReason = useOfflineReason();
    const [reporting, setReporting] = useState(false);
    const reportLabel = listingId ? trust.report.listing : trust.report.user;

    // A guest may sign in and turn out to be the poster.
    const asMember = (action: () => void) => () => requireAccount(() => currentUser()?.id !== posterId && action());

    const sanction = (decision: Decision, targetId: string) => ({
        ...decisionAction(decision, targetId),
        danger: true,
        disabledReason,
    });

    return (
        <>
            <ActionSheet
                visible={visible}
                onClose={onClose}
                title={posterName}
                actions={[
                    {
                        label: reportLabel,
                        icon: 'flag-outline',
                        onPress: asMember(() => setReporting(true)),
                        disabledReason,
                    },
                    {
                        label: trust.blocks.block,
                        icon: 'ban-outline',
                        onPress: asMember(() => block(posterId, posterName, backToTabs)),
                        danger: true,
                        disabledReason,
                    },
                    isModerator && listingId ? sanction('hide', listingId) : null,
                    isModerator && sanction('suspend', posterId),
                ]}
            />
            <ReportSheet
                title={reportLabel}
                targetUserId={posterId}
                listingId={listingId}
                visible={reporting}
                setVisible={setReporting}
            />
        </>
    );
}
