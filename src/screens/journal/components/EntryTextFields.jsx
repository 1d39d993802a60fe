import { StyleSheet } from 'react-native';
import { AppText, Card, TextField } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { MAX_ANSWER_LENGTH, MAX_TEXT_LENGTH } from '../../../domain/journal/entry';
import { getPromptText } from '../../../domain/journal/prompts';
import { formatCount } from '../../../domain/numbers';

const LENGTH_HINT_THRESHOLD = 200;

function TextCard({ overline, title, placeholder, ...fieldProps }) {
  const remainingCount = fieldProps.maxLength - fieldProps.value.length;
  const isNearLimit = remainingCount <= LENGTH_HINT_THRESHOLD;

  return (
    <Card style={styles.card}>
      {overline && (
        <AppText variant="overline" color="primary">
          {overline}
        </AppText>
      )}
      <AppText variant="row" role="heading">
        {title}
      </AppText>
      <TextField
        isLabelHidden
        multiline
        placeholder={fieldProps.isDisabled ? 'Nothing written' : placeholder}
        hint={isNearLimit ? `${formatCount(remainingCount, 'character')} left` : null}
        {...fieldProps}
      />
    </Card>
  );
}

export function EntryTextFields({ values, errors, isDisabled, onChange }) {
  return (
    <>
      <TextCard
        overline="Journal prompt"
        title={getPromptText(values.promptId)}
        label="Your answer"
        placeholder="A line is plenty."
        value={values.promptAnswer}
        error={errors.promptAnswer}
        maxLength={MAX_ANSWER_LENGTH}
        isDisabled={isDisabled}
        onChange={(promptAnswer) => onChange({ promptAnswer })}
      />
      <TextCard
        title="Anything else?"
        label="Notes"
        placeholder="Write freely. Your draft is kept as you type."
        value={values.text}
        error={errors.text}
        maxLength={MAX_TEXT_LENGTH}
        isDisabled={isDisabled}
        onChange={(text) => onChange({ text })}
        inputStyle={styles.notesInput}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  notesInput: { minHeight: 140 },
});
