import { type ComponentType, createElement, useEffect, useState } from 'react';
import { ErrorState } from '../components/kit/EmptyState';
import { Screen } from '../components/kit/Screen';
import { SkeletonGroup } from '../components/kit/Skeleton';
import { useOnline } from '../hooks/useOnline';
import { loadCode } from '../services/loadCode';
import type { ScreenComponent } from './screenTable';

/** A screen whose code the web fetches when first needed. Unlike `React.lazy`, it tries again after a failure. */
export function lazyScreen(load: () => Promise<{ default: ComponentType<never> }>): ScreenComponent {
    let loaded: ComponentType<object> | undefined;
    const fetchCode = async () => {
        loaded = (await load()).default as ComponentType<object>;
    };

    function LazyScreen(props: object) {
        const online = useOnline();
        const [status, setStatus] = useState(loaded ? 'ready' : 'loading');

        useEffect(() => {
            if (status !== 'loading') return;
            loadCode(fetchCode).then(
                () => setStatus('ready'),
                () => setStatus('failed'),
            );
        }, [status]);

        useEffect(() => {
            if (online) setStatus((before) => (before === 'failed' ? 'loading' : before));
        }, [online]);

        if (loaded) return createElement(loaded, props);
        return (
            <Screen>
                {status === 'failed' ? <ErrorState onRetry={() => setStatus('loading')} /> : <SkeletonGroup />}
            </Screen>
        );
    }

    // A failed preload is tried again when the screen opens.
    return Object.assign(LazyScreen, { preload: () => void fetchCode().catch(() => undefined) });
}
