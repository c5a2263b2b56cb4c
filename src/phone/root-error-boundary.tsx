import { Component, type PropsWithChildren, type ReactNode } from 'react';

import type { Application } from '../application';
import { isRunning } from '../session/reduce-session';
import { FallbackScreen } from './fallback-screen';

interface RootErrorBoundaryState {
  failure: { error: unknown } | null;
}

/**
 * Catches a render error above the routes' own boundary. React reports an uncaught one as fatal
 * without calling the global error handler, which would end the process.
 */
export class RootErrorBoundary extends Component<
  PropsWithChildren<{ application: Application }>,
  RootErrorBoundaryState
> {
  state: RootErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): RootErrorBoundaryState {
    return { failure: { error } };
  }

  render(): ReactNode {
    if (this.state.failure === null) return this.props.children;
    const { i18n, session } = this.props.application;
    const hintKey = isRunning(session.store.getState()) ? 'sessionRunning' : 'noSession';
    return (
      <FallbackScreen
        error={this.state.failure.error}
        title={i18n.t('common.screenError.title')}
        hint={i18n.t(`common.screenError.${hintKey}`)}
        retryLabel={i18n.t('common.screenError.retry')}
        onRetry={() => this.setState({ failure: null })}
      />
    );
  }
}
