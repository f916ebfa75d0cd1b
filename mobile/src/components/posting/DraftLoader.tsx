import type { User } from '@mercado-textil/domain';
import { FAILURES } from '@mercado-textil/domain/api';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { size } from '../../constants/theme';
import { refusalOf, useOpenDraft } from '../../hooks/posting/useOpenDraft';
import { useLanguage, useTexts } from '../../i18n';
import { listingQuery } from '../../services/listings';
import type { PostParams } from '../../services/navigation/params/posting';
import { useDraft } from '../../stores/drafts';
import { EmptyState, QueryView, Screen, Skeleton, SkeletonGroup } from '../kit';
import { Wizard } from './Wizard';

const skeleton = (
    <SkeletonGroup>
        <Skeleton height={size.touch} round="lg" />
        <Skeleton height={size.thumbnail} round="lg" />
        <Skeleton height={size.thumbnail} round="lg" />
    </SkeletonGroup>
);

/** Fetches the listing to edit or copy, if any, and shows the wizard once its draft is ready. */
export function DraftLoader({ user, params, onOpened }: { user: User; params: PostParams; onOpened: () => void }) {
    const { posting } = useTexts();
    const language = useLanguage();
    const sourceId = params.editId ?? params.copyId;
    const source = useQuery({ ...listingQuery(sourceId ?? ''), enabled: sourceId !== undefined });
    const refusal = source.data && refusalOf(user, source.data, params.editId !== undefined);
    const opened = useOpenDraft(user, params, refusal ? undefined : source.data);

    const announce = useEffectEvent(onOpened);
    useEffect(() => {
        if (opened) announce();
    }, [opened]);

    // A published draft leaves the store while the screen is still sliding away.
    const stored = useDraft(opened?.slot ?? '');
    const [draft, setDraft] = useState(stored);
    if (stored && stored !== draft) setDraft(stored);

    if (opened && draft) return <Wizard user={user} draft={stored ?? draft} resumed={opened.resumed} />;
    return (
        <Screen back="close" title={params.editId ? posting.titles.edit : posting.titles.new}>
            {refusal ? (
                <EmptyState
                    icon="lock-closed-outline"
                    title={posting.blocked.cannotEdit}
                    message={FAILURES[refusal][language]}
                />
            ) : sourceId ? (
                <QueryView query={source} skeleton={skeleton}>
                    {() => skeleton}
                </QueryView>
            ) : (
                skeleton
            )}
        </Screen>
    );
}
