import type { FlagCase, PendingVerification } from '@mercado-textil/domain';
import { type ReactElement, useState } from 'react';
import { type QueueLoader, type QueueName, useModerationQueue } from '../../hooks/trust/useModerationQueue';
import { useTexts } from '../../i18n';
import { call } from '../../services/client';
import { EmptyState, Sheet, SkeletonGroup } from '../kit';
import { PagedList } from '../listing/PagedList';
import { LiftBarButton } from './LiftBarButton';
import { FlagCard, HiddenCard, ReportCard, SuspendedCard, VerificationCard } from './QueueCards';
import { ReviewForm } from './ReviewForm';

interface QueueProps<Item> {
    name: QueueName;
    load: QueueLoader<Item>;
    renderItem: (item: Item) => ReactElement;
}

function Queue<Item extends { id: string }>({ name, load, renderItem }: QueueProps<Item>) {
    const { empty, emptyDetail } = useTexts().trust.moderation;
    return (
        <PagedList
            query={useModerationQueue(name, load)}
            renderItem={renderItem}
            skeleton={<SkeletonGroup />}
            empty={<EmptyState icon="checkmark-done" tone="success" title={empty[name]} message={emptyDetail} />}
        />
    );
}

export const ReportQueue = () => (
    <Queue
        name="reports"
        load={(page) => call('reportCases', page)}
        renderItem={(reportCase) => <ReportCard reportCase={reportCase} />}
    />
);

const loadFlags: QueueLoader<FlagCase> = (page) => call('flagCases', page);

/** How many flagged texts wait, as "3" or "20+". Undefined when there are none. */
export function useFlagCount(): string | undefined {
    const { data, hasNextPage } = useModerationQueue('flags', loadFlags);
    const loaded = data?.pages.flatMap(({ items }) => items).length;
    return loaded ? `${loaded}${hasNextPage ? '+' : ''}` : undefined;
}

export const FlagQueue = () => (
    <Queue name="flags" load={loadFlags} renderItem={(flagCase) => <FlagCard flagCase={flagCase} />} />
);

export const HiddenQueue = () => (
    <Queue
        name="hidden"
        load={(page) => call('hiddenListings', page)}
        renderItem={(listing) => <HiddenCard listing={listing} />}
    />
);

export const SuspendedQueue = () => (
    <>
        <LiftBarButton />
        <Queue
            name="suspended"
            load={(page) => call('suspendedMembers', page)}
            renderItem={(member) => <SuspendedCard member={member} />}
        />
    </>
);

export function VerificationQueue() {
    // The request stays while the sheet slides away.
    const [review, setReview] = useState<{ request: PendingVerification; visible: boolean }>();
    const close = () => setReview((open) => open && { ...open, visible: false });
    return (
        <>
            <Queue
                name="verifications"
                load={(page) => call('pendingVerifications', page)}
                renderItem={(request) => (
                    <VerificationCard request={request} onReview={() => setReview({ request, visible: true })} />
                )}
            />
            {review && (
                <Sheet visible={review.visible} title={review.request.member.businessName} onClose={close}>
                    <ReviewForm key={review.request.id} request={review.request} onReviewed={close} />
                </Sheet>
            )}
        </>
    );
}
