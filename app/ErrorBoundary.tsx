import { Component, type ReactNode } from 'react';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ErrorView } from '@/components/StatusView';

interface ErrorBoundaryState {
  error: Error | null;
}

/** Shows a screen that failed to render as an error with Retry, instead of letting the app close. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    return error ? <ErrorScreen error={error} onRetry={() => this.setState({ error: null })} /> : this.props.children;
  }
}

export function ErrorScreen(props: { error: unknown; onRetry: () => void }): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <ErrorView {...props} />
      </ScreenScrollView>
    </Screen>
  );
}
