import type { ReactNode } from 'react';
import { Component } from 'react';
import { ActionButton } from '../../shared/components/ActionButton';
import { FailureScreen } from './FailureScreen';

type Props = { children: ReactNode };
type State = { hasCrashed: boolean };

/** Catches a render error. Restarting mounts the app again, on the hub. */
export class CrashBoundary extends Component<Props, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title="Something went wrong"
        message="That screen ran into a problem. Your saved days and schedules are safe."
      >
        <ActionButton
          label="Restart"
          icon="refresh-cw"
          onPress={() => this.setState({ hasCrashed: false })}
        />
      </FailureScreen>
    );
  }
}
