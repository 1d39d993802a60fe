import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTodayEntry } from '../../../components/journal/useTodayEntry';
import { AppText, Button, Card, IconButton, Row } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { getTint } from '../../../constants/palettes';
import { useDialogs } from '../../../context/DialogContext';
import { addDays } from '../../../domain/dates';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { usePalette } from '../../../hooks/usePalette';
import { useToday } from '../../../hooks/useToday';

function OtherDateButton() {
  const navigation = useNavigation();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const { pickDate } = useDialogs();

  async function handlePress() {
    const value = addDays(today, -1);
    const date = await pickDate({ title: 'Entry date', value, maximumDate: today });
    if (date) {
      navigation.navigate('JournalEditor', { date });
    }
  }

  return (
    <IconButton
      icon="calendar-outline"
      label="Write about another day"
      isDisabled={isReadOnly}
      onPress={handlePress}
    />
  );
}

export function PromptCard() {
  const palette = usePalette();
  const { promptText, buttonProps } = useTodayEntry();

  return (
    <Card style={{ backgroundColor: getTint(palette.primary) }}>
      <View style={styles.text}>
        <AppText variant="overline" color="primary">
          Today’s prompt
        </AppText>
        <AppText variant="section">{promptText}</AppText>
      </View>
      <Row>
        <Button {...buttonProps} style={styles.button} />
        <OtherDateButton />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
  button: { flex: 1 },
});
