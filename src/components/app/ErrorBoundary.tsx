import { Component, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

export interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Sits below the stores, so that queued writes continue after a rendering error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title="Something went wrong"
        message="This screen couldn’t be shown. Your writing hasn’t been touched."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
