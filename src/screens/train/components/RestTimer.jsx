import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Icon,
  IconButton,
  LinearProgress,
  Row,
  Touchable,
} from '../../../components/ui';
import { radii, sizes, spacing } from '../../../constants/layout';
import { GRAPHIC_MAX_FONT_SCALE } from '../../../constants/typography';
import { useActions, useAppStore } from '../../../context/StoreContext';
import {
  getRemainingMs,
  getTimerStatus,
  getTotalMs,
  REST_STEP_SECONDS,
  selectRestTimer,
} from '../../../domain/workouts/restTimer';
import { formatSeconds } from '../../../domain/workouts/workoutFormats';
import { useClockValue } from '../../../hooks/useClockValue';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { usePalette } from '../../../hooks/usePalette';
import { RestDurationSheet } from './RestDurationSheet';

const STATUS_STYLES = {
  idle: { label: 'Rest', color: 'muted', borderColor: 'border' },
  running: { label: 'Rest', color: 'primary', borderColor: 'primary' },
  paused: { label: 'Paused', color: 'muted', borderColor: 'border' },
  ended: { label: 'Rest over', color: 'success', borderColor: 'success' },
};

export function RestTimer() {
  const palette = usePalette();
  const isShortScreen = useIsShortScreen();
  const timer = useAppStore(selectRestTimer);
  const { startRestTimer, pauseRestTimer, resetRestTimer, extendRestTimer } = useActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = useClockValue((now) => getTimerStatus(timer, now));
  const remainingSeconds = useClockValue((now) => Math.ceil(getRemainingMs(timer, now) / 1000));
  const { label, color, borderColor } = STATUS_STYLES[status];

  return (
    <Card
      style={[styles.card, isShortScreen && styles.compact, { borderColor: palette[borderColor] }]}
    >
      <Row>
        <Touchable
          aria-label={`${label}, ${formatSeconds(remainingSeconds)}. Change rest time`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.countdown}
        >
          <Row gap="xs">
            <AppText
              variant="overline"
              color={color}
              maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
            >
              {label}
            </AppText>
            <Icon name="chevron-down" size={12} color={color} />
          </Row>
          <AppText variant={isShortScreen ? 'section' : 'figure'} isTabular>
            {formatSeconds(remainingSeconds)}
          </AppText>
        </Touchable>
        <Touchable
          aria-label={`Add ${REST_STEP_SECONDS} seconds`}
          onPress={extendRestTimer}
          style={[styles.extendButton, { borderColor: palette.border }]}
        >
          <AppText variant="label" maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}>
            +{REST_STEP_SECONDS}
          </AppText>
        </Touchable>
        <IconButton icon="refresh" label="Reset timer" onPress={resetRestTimer} />
        {status === 'running' ? (
          <IconButton icon="pause" label="Pause timer" variant="filled" onPress={pauseRestTimer} />
        ) : (
          <IconButton icon="play" label="Start timer" variant="filled" onPress={startRestTimer} />
        )}
      </Row>
      <LinearProgress
        fraction={status === 'idle' ? 0 : (remainingSeconds * 1000) / getTotalMs(timer)}
      />
      {isSheetOpen && <RestDurationSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingVertical: spacing.md,
    gap: spacing.xs,
  },
  compact: { marginBottom: spacing.sm, paddingVertical: spacing.sm },
  countdown: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  extendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
