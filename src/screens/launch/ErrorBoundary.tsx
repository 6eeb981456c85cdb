import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import type { CrashReporter } from '../../platform/CrashReporter';

function RenderErrorScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      hasIconPattern
      footer={<AppButton label={t('launch.crashed.restart')} onPress={onRestart} />}
    >
      <EmptyState
        icon="alert-circle-outline"
        iconColor="warning"
        title={t('launch.crashed.title')}
        message={t('launch.crashed.message')}
      />
    </Screen>
  );
}

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a render error and offers to mount the screens again. Monitoring runs on regardless. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error, 'app.render');
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
