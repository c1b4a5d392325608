import { onlineManager } from '@tanstack/react-query';
import { Component } from 'react';

import { queryClient } from '../../api/queryClient';
import { ErrorState } from './EmptyState';

/** Replaces its children with a retry screen if rendering them throws. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRetry = () => {
    // Cached data that caused the error would cause it again before any refetch.
    if (onlineManager.isOnline()) queryClient.removeQueries();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorState
        title="Something went wrong"
        message="Gatepost couldn’t show this screen. Your messages and tasks are safe."
        onRetry={this.handleRetry}
      />
    );
  }
}
