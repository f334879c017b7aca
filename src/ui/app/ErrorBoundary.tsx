import { Component, type ReactNode } from 'react';
import type { CrashReporter } from '@data/services';
import { CrashScreen } from './CrashScreen';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    this.props.crashReporter.reportError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
