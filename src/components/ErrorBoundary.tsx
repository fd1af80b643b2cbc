import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { t } from '@/i18n';

import { EmptyState } from './EmptyState';
import { Button, Page } from './ui';

interface State {
  hasError: boolean;
}

/** Replaces a crashed tree with a retry, which remounts it. State and storage are untouched. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    const clearError = (): void => this.setState({ hasError: false });
    return (
      <Page footer={<Button label={t('app.retry')} onPress={clearError} />}>
        <EmptyState
          isFailure
          icon={TriangleAlert}
          title={t('crash.title')}
          detail={t('crash.detail')}
        />
      </Page>
    );
  }
}
