import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { reportCrash } from '../../services/crashReports';
import { ErrorState } from '../kit/EmptyState';

interface Props {
    children: ReactNode;
}

/** Turns a crash while drawing into a message with a retry button. */
export class ErrorBoundary extends Component<Props, { crashed: boolean }> {
    override state = { crashed: false };

    static getDerivedStateFromError() {
        return { crashed: true };
    }

    override componentDidCatch(error: unknown) {
        reportCrash(error);
        // After a crash at the start, it would cover the retry button for ever.
        hideSplash();
    }

    override render() {
        if (!this.state.crashed) return this.props.children;
        return <ErrorState onRetry={() => this.setState({ crashed: false })} />;
    }
}
