import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Logo } from '../components/Logo';
import { AppText, Button, Screen } from '../components/ui';
import { spacing } from '../constants/layout';
import { useActions } from '../context/StoreContext';
import { useBackButton } from '../hooks/useBackButton';

function ignoreBackPress() {}

/** Hides the app. Unless `isLocked`, it shows only the logo, as in the app switcher. */
export function AppLockCover({ isLocked }) {
  const { unlockApp } = useActions();

  useBackButton(ignoreBackPress);

  // Repeated on locking, because the system can restore the keyboard when the app returns.
  useEffect(() => {
    Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      {/* Overrides the style of a covered camera or comparison screen. */}
      <StatusBar style="auto" />
      <Screen footer={isLocked && <Button label="Unlock" icon="lock-open" onPress={unlockApp} />}>
        <View style={styles.content}>
          <Logo size={112} />
          {isLocked && (
            <View style={styles.text}>
              <AppText variant="title" role="heading" align="center">
                Phasewell is locked
              </AppText>
              <AppText variant="lead" color="muted" align="center">
                Unlock it the same way you unlock your phone.
              </AppText>
            </View>
          )}
        </View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  text: { maxWidth: 288, gap: spacing.sm },
});
