import { Component, type ReactNode } from 'react';
import type { CrashReporter } from '../../services/system';
import { ScreenBody } from '../layout/ScreenBody';
import { ScreenFrame } from '../layout/ScreenFrame';
import { ErrorState } from './ErrorState';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** The stores live outside React, so a retry remounts the screens and a walk continues. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenFrame>
        <ScreenBody>
          <ErrorState
            errorCode="internal"
            onRetry={() => this.setState({ hasError: false })}
          />
        </ScreenBody>
      </ScreenFrame>
    );
  }
}
