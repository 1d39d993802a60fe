import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  FieldError,
  LinearProgress,
  Screen,
  StackHeader,
} from '../../../components/ui';
import { spacing } from '../../../constants/layout';

const STEP_COUNT = 3;

export function QuestionScreen({ step, isOnlyStep, question, hint, error, onContinue, children }) {
  const stepCount = isOnlyStep ? 1 : STEP_COUNT;
  const stepLabel = (
    <AppText variant="label" color="muted">
      Step {step} of {stepCount}
    </AppText>
  );
  const header = (
    <StackHeader action={stepLabel}>
      <LinearProgress fraction={step / stepCount} trackColor="border" />
    </StackHeader>
  );
  const footer = (
    <>
      <FieldError message={error} />
      <Button label={step === stepCount ? 'Finish' : 'Continue'} onPress={onContinue} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.heading}>
        <AppText variant="title" role="heading">
          {question}
        </AppText>
        <AppText color="muted">{hint}</AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm, gap: spacing.sm },
});
