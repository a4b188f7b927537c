import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/ui';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Catches a rendering error. Recovery remounts the navigation, which starts at Home. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <ErrorScreen onRecover={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function ErrorScreen({ onRecover }: { onRecover(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.crash.action'), onPress: onRecover }}
    />
  );
}
