import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Screen } from './ui';

/** Replaces a screen that failed to render. Its button mounts `children` again from the start. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <View style={styles.content}>
          <EmptyState
            icon="construct"
            title="Something went wrong"
            message="That screen couldn’t be shown. Everything you saved is still on this phone."
            action={{
              label: 'Back to Phasewell',
              onPress: () => this.setState({ hasError: false }),
            }}
          />
        </View>
      </Screen>
    );
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
