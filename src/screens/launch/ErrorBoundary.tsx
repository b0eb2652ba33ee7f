import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {logError} from '../../services/logger';
import {FailureScreen} from './FailureScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  componentDidCatch(error: unknown): void {
    logError('Cannot render a screen', error);
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <FailureScreen failure="crash" onRetry={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}
