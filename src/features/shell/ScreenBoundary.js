import {Component} from 'react';
import ScreenFailure from './ScreenFailure';

// React offers error boundaries only as classes.
class ScreenBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  render() {
    return this.state.hasFailed ? (
      <ScreenFailure onReset={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}

export default ScreenBoundary;
