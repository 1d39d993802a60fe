import { StyleSheet, View } from 'react-native';
import { MoodPicker } from '../../../components/journal/MoodPicker';
import { useTodayEntry } from '../../../components/journal/useTodayEntry';
import { AppText, Button, Card, Row, Tag } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { useServices } from '../../../context/ServicesContext';
import { useActions } from '../../../context/StoreContext';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { useActionRunner } from '../../../hooks/useActionRunner';

export function TodayJournalCard() {
  const { storedEntry, promptText, buttonProps } = useTodayEntry();
  const { saveTodayMood } = useActions();
  const { haptics } = useServices();
  const isReadOnly = useIsReadOnly();
  const runAction = useActionRunner();

  function handleMoodChange(mood) {
    runAction(() => {
      saveTodayMood(mood);
      haptics.playSuccess();
    });
  }

  return (
    <Card>
      <Row isSpread style={styles.heading}>
        <AppText variant="row" role="heading">
          How do you feel?
        </AppText>
        {storedEntry && <Tag label="Saved" icon="checkmark" color="success" />}
      </Row>
      <MoodPicker value={storedEntry?.mood} isDisabled={isReadOnly} onChange={handleMoodChange} />
      <View style={styles.prompt}>
        <AppText variant="overline" color="muted">
          Journal prompt
        </AppText>
        <AppText variant="row">{promptText}</AppText>
      </View>
      <Button variant="secondary" {...buttonProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: spacing.xxl },
  prompt: { gap: spacing.xs },
});
