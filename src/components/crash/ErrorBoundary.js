import { Component } from 'react';

import { runCommand } from '../../hooks/useAction';
import { EmptyState, Screen } from '../common';

/** Takes the screens down when one cannot be drawn, which makes an open editor save, and offers to put them back. */
export default class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    // With no runtime there is no switch to obey, so nothing is reported.
    runCommand((ctx) => ctx.reportError(error)).catch(() => {});
  }

  carryOn = () => {
    this.props.onCarryOn?.();
    this.setState({ hasCrashed: false });
  };

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen scroll>
        <EmptyState
          icon="bandage-outline"
          title="Something went wrong"
          message="The app could not draw this screen. Your posts, and whatever is waiting to upload, are kept on this phone."
          action={{ label: 'Carry on', onPress: this.carryOn }}
        />
      </Screen>
    );
  }
}
