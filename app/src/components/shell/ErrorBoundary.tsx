import { Component, type ReactNode } from 'react';
import { Button } from '../base/Button';
import { EmptyState } from '../base/EmptyState';
import { LaunchView } from './LaunchView';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <LaunchView>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Any report or booking that you had started is still saved."
        >
          <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </LaunchView>
    );
  }
}
