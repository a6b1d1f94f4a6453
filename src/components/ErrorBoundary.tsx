import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { EmptyState } from './ui/EmptyState';
import { RootHeader } from './ui/Header';
import { Logo } from './ui/Logo';
import { Screen, ScreenScroll } from './ui/Screen';

interface FailureViewProps {
  title: string;
  message: string;
  actionTitle: string;
  onRetry: () => void;
  children?: ReactNode;
}

export function FailureView({ title, message, actionTitle, onRetry, children }: FailureViewProps) {
  return (
    <Screen header={<RootHeader title="Earshot" logo={<Logo size={26} />} />}>
      <ScreenScroll>
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title={title}
          message={message}
          action={{ title: actionTitle, onPress: onRetry }}
        />
        {children}
      </ScreenScroll>
    </Screen>
  );
}

/** Recovery remounts `children`, which returns navigation to its first screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureView
        title="Something went wrong"
        message="Your languages and favourites are still on this phone."
        actionTitle="Back to Live"
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
