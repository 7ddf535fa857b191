import { Component, type ContextType, type PropsWithChildren, type ReactNode } from 'react';

import { ServicesContext } from '../../store/AppContext';
import { RenderErrorScreen } from './RenderErrorScreen';

interface BoundaryState {
  hasFailed: boolean;
}

/** Reports a rendering error and shows the recovery screen. Restarting mounts `children` anew. */
export class RenderErrorBoundary extends Component<PropsWithChildren, BoundaryState> {
  static override contextType = ServicesContext;

  override state: BoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    const services = this.context as ContextType<typeof ServicesContext>;
    services?.errorReporter.captureException(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <RenderErrorScreen onRestart={() => this.setState({ hasFailed: false })} />;
  }
}
