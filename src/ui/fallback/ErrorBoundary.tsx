import { Component, type ReactNode } from 'react';
import type { Ports } from '../../ports/ports';
import { Fallback } from './Fallback';

interface Props {
  readonly ports: Pick<Ports, 'apps' | 'device'>;
  readonly onError: (error: unknown) => void;
  readonly children: ReactNode;
}

interface State {
  readonly hasCrashed: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Fallback
        ports={this.props.ports}
        reason="a screen crashed"
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
