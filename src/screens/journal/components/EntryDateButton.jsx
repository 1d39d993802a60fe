import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/ui';
import { sizes, spacing } from '../../../constants/layout';
import { GRAPHIC_MAX_FONT_SCALE } from '../../../constants/typography';
import { useDialogs } from '../../../context/DialogContext';
import { formatRelativeDate } from '../../../domain/dateFormats';
import { getLaterDate } from '../../../domain/dates';
import { useToday } from '../../../hooks/useToday';

/** The editor's title, which opens the date picker. */
export function EntryDateButton({ date, isDisabled, onChange }) {
  const today = useToday();
  const { pickDate } = useDialogs();
  const label = formatRelativeDate(date, today);

  async function handlePress() {
    const maximumDate = getLaterDate(today, date);
    const pickedDate = await pickDate({ title: 'Entry date', value: date, maximumDate });
    if (pickedDate) {
      onChange(pickedDate);
    }
  }

  return (
    <Touchable
      aria-label={`Date: ${label}`}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={styles.button}
    >
      <AppText
        variant="section"
        maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {!isDisabled && <Icon name="chevron-down" size={16} color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    opacity: 1,
  },
  label: { flexShrink: 1 },
});
