import { Component } from 'react';
import { logError } from '../../../platform/errorLog';
import { Button } from '../Button';
import { Empty } from '../Layout';
import { Backdrop, Scroll } from './Screen';

/** A crash shows a way back, never a blank page. `onLeave` goes back, where there is somewhere to go. */
export class ErrorBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    logError(error, 'drawing a screen');
  }

  retry = () => this.setState({ crashed: false });

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Backdrop>
        <Scroll>
          <Empty
            icon="skull-outline"
            title="This screen ran into a problem"
            text="Everything that was saved is safe."
            action={{ title: 'Try again', onPress: this.retry }}
          />
          {this.props.onLeave ? <Button title="Go back" onPress={this.props.onLeave} /> : null}
        </Scroll>
      </Backdrop>
    );
  }
}
