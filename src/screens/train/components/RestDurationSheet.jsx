import { Banner, BottomSheet, Button, SegmentedControl, Stepper } from '../../../components/ui';
import { useServices } from '../../../context/ServicesContext';
import { useActions } from '../../../context/StoreContext';
import { REST_DURATION_RANGE, REST_STEP_SECONDS } from '../../../domain/workouts/restTimer';
import { formatSeconds } from '../../../domain/workouts/workoutFormats';
import { usePermission } from '../../../hooks/usePermission';

const PRESETS = [30, 60, 90, 120, 180].map((value) => ({ value, label: formatSeconds(value) }));

export function RestDurationSheet({ timer, onClose }) {
  const { notifications, systemSettings } = useServices();
  const { setRestDuration } = useActions();
  const { permission } = usePermission(notifications);
  const isDenied =
    permission === 'denied' || (permission === 'undetermined' && timer.hasRequestedPermission);

  return (
    <BottomSheet
      title="Rest time"
      subtitle="Starts each time you log a set"
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <Stepper
        label="rest time"
        value={timer.durationSeconds}
        unit="seconds"
        step={REST_STEP_SECONDS}
        {...REST_DURATION_RANGE}
        isLarge
        onChange={setRestDuration}
      />
      <SegmentedControl
        label="Common rest times"
        options={PRESETS}
        value={timer.durationSeconds}
        onChange={setRestDuration}
      />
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
