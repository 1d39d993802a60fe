import { BackHandler } from 'react-native';

/** Android's back button and back gesture. */
export function createBackButton() {
  return {
    /** Sends each press to the newest `listener` alone. Returns a function that unsubscribes. */
    subscribe(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
