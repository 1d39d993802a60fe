import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import {
  AppText,
  Button,
  FieldError,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  Touchable,
} from '../../components/ui';
import { sizes, spacing } from '../../constants/layout';
import { useAppStore } from '../../context/StoreContext';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { WelcomeNotices } from './components/WelcomeNotices';
import { useOnboardingCompletion } from './hooks/useOnboardingCompletion';

export function WelcomeScreen({ navigation, route }) {
  const hasCycles = useAppStore((state) => state.cycles.length > 0);
  const { hasImportedProfile, finishOnboarding } = useOnboardingCompletion();
  const isShortScreen = useIsShortScreen();
  const [isAccepted, setIsAccepted] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function startQuestions() {
    setIsSubmitted(true);
    if (isAccepted && hasCycles && hasImportedProfile) {
      finishOnboarding();
    } else if (isAccepted) {
      navigation.navigate(hasCycles ? 'CycleLength' : 'LastPeriod');
    }
  }

  function openImport() {
    navigation.setParams({ completedAction: null });
    navigation.navigate('Import');
  }

  const footer = (
    <>
      <Touchable
        role="checkbox"
        aria-checked={isAccepted}
        onPress={() => setIsAccepted(!isAccepted)}
        style={styles.checkbox}
      >
        <Icon
          name={isAccepted ? 'checkbox' : 'square-outline'}
          size={28}
          color={isAccepted ? 'primary' : 'muted'}
        />
        <AppText variant="row" style={styles.checkboxLabel}>
          I understand and accept
        </AppText>
      </Touchable>
      {isSubmitted && !isAccepted && <FieldError message="Please accept this to continue." />}
      <Button label="Get started" onPress={startQuestions} />
      <Button label="Import my data" variant="text" isCompact onPress={openImport} />
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.content}>
        <WelcomeNotices completedAction={route.params?.completedAction} />
        <Logo size={isShortScreen ? 72 : 152} />
        <View style={styles.heading}>
          <AppText variant="display" role="heading" align="center">
            Phasewell
          </AppText>
          <AppText variant="lead" color="muted" align="center">
            Your cycle, training, meals and moods, together in one private place.
          </AppText>
        </View>
        <ListGroup>
          <ListRow
            icon="heart"
            iconColor="menstrual"
            title="Wellness support only"
            subtitle="Not medical advice, diagnosis or treatment. Never use it as contraception."
          />
          <ListRow
            icon="lock-closed"
            title="Stays on your phone"
            subtitle="No account, no ads, no tracking. A new phone starts empty without your export or photo backup."
          />
        </ListGroup>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.lg, gap: spacing.xl },
  heading: { maxWidth: 320, alignSelf: 'center', gap: spacing.sm },
  checkbox: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  checkboxLabel: { flex: 1 },
});
