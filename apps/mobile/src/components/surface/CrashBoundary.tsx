import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { i18n } from '@/i18n/i18n';
import { FailureView } from '../StateViews';

export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <FailureView
        title={i18n.t('crash.title')}
        message={i18n.t('crash.message')}
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
