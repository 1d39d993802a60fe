import { MediaChip } from './MediaChip';

const NEXT_TIMER_SECONDS = { 0: 3, 3: 10, 10: 0 };

export function CameraOptions({ settings, hasGuide, onChange }) {
  const { timerSeconds, isGuideVisible } = settings;
  const hasTimer = timerSeconds > 0;
  return (
    <>
      <MediaChip
        icon="body-outline"
        label="Pose guide"
        isSelected={hasGuide && isGuideVisible}
        isDisabled={!hasGuide}
        onPress={() => onChange({ isGuideVisible: !isGuideVisible })}
      />
      <MediaChip
        icon="timer-outline"
        label={hasTimer ? `${timerSeconds} s` : 'Off'}
        aria-label={`Self-timer: ${hasTimer ? `${timerSeconds} seconds` : 'off'}`}
        isFilled={hasTimer}
        onPress={() => onChange({ timerSeconds: NEXT_TIMER_SECONDS[timerSeconds] })}
      />
    </>
  );
}
