import { Component, type ReactNode } from 'react';
import { ErrorState } from './EmptyState';

interface Props {
    children: ReactNode;
    onError?: (error: unknown) => void;
}

/** Turns a crash while drawing into a message with a retry button. */
export class ErrorBoundary extends Component<Props, { crashed: boolean }> {
    override state = { crashed: false };

    static getDerivedStateFromError() {
        return { crashed: true };
    }

    override componentDidCatch(error: unknown) {
        this.props.onError?.(error);
    }

    override render() {
        if (!this.state.crashed) return this.props.children;
        return <ErrorState onRetry={() => this.setState({ crashed: false })} />;
    }
}
