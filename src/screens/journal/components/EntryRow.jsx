import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MoodFace } from '../../../components/journal/MoodFace';
import { PhaseChip } from '../../../components/PhaseChip';
import { AppText, Row, Touchable } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { getSpokenPhaseName } from '../../../constants/phases';
import { formatDayOfMonth, formatLongDate } from '../../../domain/dateFormats';
import { MOOD_LABELS } from '../../../domain/journal/entry';

export const EntryRow = memo(function EntryRow({ entry, preview }) {
  const navigation = useNavigation();
  const { date, mood, phase } = entry;
  const spokenParts = new Set([
    formatLongDate(date),
    MOOD_LABELS[mood],
    phase && getSpokenPhaseName(phase),
    preview,
  ]);

  return (
    <Touchable
      aria-label={[...spokenParts].filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('JournalEditor', { date })}
    >
      <Row gap="md" style={styles.row}>
        <MoodFace mood={mood} />
        <View style={styles.text}>
          <Row isSpread gap="xs">
            <AppText variant="row">{formatDayOfMonth(date)}</AppText>
            <PhaseChip phase={phase} />
          </Row>
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {preview}
          </AppText>
        </View>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
});
