import { Banner, BottomSheet, Button, SegmentedControl, Stepper } from '../../../components/ui';
import { useServices } from '../../../context/ServicesContext';
import { useActions, useAppStore } from '../../../context/StoreContext';
import {
  getRestSeconds,
  REST_DURATION_RANGE,
  REST_STEP_SECONDS,
  selectRestTimer,
} from '../../../domain/workouts/restTimer';
import { formatSeconds } from '../../../domain/workouts/workoutFormats';
import { usePermission } from '../../../hooks/usePermission';

const PRESETS = [30, 60, 90, 120, 180].map((value) => ({ value, label: formatSeconds(value) }));

/** Sets the rest time of `exercise`, or the default one if no exercise is given. */
export function RestDurationSheet({ exercise, onClose }) {
  const { notifications, systemSettings } = useServices();
  const timer = useAppStore(selectRestTimer);
  const { setRestDuration } = useActions();
  const { permission } = usePermission(notifications);
  const isDenied =
    permission === 'denied' || (permission === 'undetermined' && timer.hasRequestedPermission);
  const valueProps = {
    value: getRestSeconds(timer, exercise?.id),
    onChange: (seconds) => setRestDuration(seconds, exercise?.id),
  };

  return (
    <BottomSheet
      title="Rest time"
      subtitle={
        exercise
          ? `After each set of ${exercise.name}`
          : 'After each set, unless the exercise has its own'
      }
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <Stepper
        label="rest time"
        unit="seconds"
        step={REST_STEP_SECONDS}
        isLarge
        {...REST_DURATION_RANGE}
        {...valueProps}
      />
      <SegmentedControl label="Common rest times" options={PRESETS} {...valueProps} />
      {isDenied && (
        <Banner
          icon="notifications-off"
          message="Notifications are off, so the timer can only alert you while Phasewell is open."
          action={{ label: 'Settings', onPress: systemSettings.openSettings }}
        />
      )}
    </BottomSheet>
  );
}
