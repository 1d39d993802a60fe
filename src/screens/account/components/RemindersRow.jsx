import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/ui';
import { useServices } from '../../../context/ServicesContext';
import { useAppStore } from '../../../context/StoreContext';
import { isJournalReminderActive } from '../../../domain/reminders';
import { usePermission } from '../../../hooks/usePermission';
import { selectAccessLevel } from '../../../store/access';

function describeReminders(state) {
  const { remindersPeriod, reminderTime } = state.profile;
  const isJournalActive = isJournalReminderActive(state.profile, selectAccessLevel(state));
  if (remindersPeriod) {
    return `${isJournalActive ? 'Period due and journal' : 'Period due'}, ${reminderTime}`;
  }
  return isJournalActive ? `Journal, ${reminderTime}` : 'Off';
}

export function RemindersRow() {
  const navigation = useNavigation();
  const statusText = useAppStore(describeReminders);
  const { permission } = usePermission(useServices().notifications);

  return (
    <ListRow
      icon="notifications"
      title="Reminders"
      subtitle={permission === 'denied' ? 'Off in your phone’s Settings' : statusText}
      hasChevron
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
