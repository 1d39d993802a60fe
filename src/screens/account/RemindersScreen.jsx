import { Logo } from '../../components/Logo';
import {
  Card,
  ListGroup,
  ListRow,
  Screen,
  StackHeader,
  SwitchRow,
  Tag,
  TimeField,
} from '../../components/ui';
import { sizes } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useActions, useAppStore } from '../../context/StoreContext';
import { formatRelativeDate } from '../../domain/dateFormats';
import { toLocalDate, toLocalTime } from '../../domain/dates';
import {
  isJournalReminderActive,
  isReminderPending,
  JOURNAL_NOTIFICATION,
  PERIOD_NOTIFICATION,
} from '../../domain/reminders';
import { useAccessLevel } from '../../hooks/useAccessLevel';
import { useActionRunner } from '../../hooks/useActionRunner';
import { usePermission } from '../../hooks/usePermission';
import { ExactAlarmBanner } from './components/ExactAlarmBanner';
import { NotificationPermissionBanner } from './components/NotificationPermissionBanner';
import { TitledGroup } from './components/TitledGroup';

const JOURNAL_ROW_PROPS = { icon: 'book', title: 'Journal', subtitle: 'Every day' };

function describePeriodReminder({ profile, cycles, periodReminder, today }, now) {
  if (!profile.remindersPeriod) {
    return 'Two days before it’s expected';
  }
  if (cycles.length === 0) {
    return 'Starts once you’ve logged a period';
  }
  if (!isReminderPending(periodReminder, now)) {
    return 'The next one is set when you log your next period';
  }
  const { fireAt } = periodReminder;
  return `Next: ${formatRelativeDate(toLocalDate(fireAt), today)}, ${toLocalTime(fireAt)}`;
}

export function RemindersScreen({ navigation }) {
  const { clock, notifications } = useServices();
  const profile = useAppStore((state) => state.profile);
  const periodStatusText = useAppStore((state) => describePeriodReminder(state, clock.getNow()));
  const accessLevel = useAccessLevel();
  const { saveReminderSettings } = useActions();
  const runAction = useActionRunner();
  const { permission, requestPermission } = usePermission(notifications);
  const isDenied = permission === 'denied';

  function getSwitchProps(fieldName) {
    async function saveValue(isOn) {
      if (!isOn || (await requestPermission()) === 'granted') {
        saveReminderSettings({ [fieldName]: isOn });
      }
    }
    return {
      value: profile[fieldName],
      isDisabled: isDenied,
      onChange: (isOn) => runAction(() => saveValue(isOn)),
    };
  }

  return (
    <Screen header={<StackHeader title="Reminders" />}>
      <NotificationPermissionBanner
        permission={permission}
        hasActiveReminder={profile.remindersPeriod || isJournalReminderActive(profile, accessLevel)}
        onRequest={() => runAction(requestPermission)}
      />
      <ListGroup>
        <SwitchRow
          icon="water"
          iconColor="menstrual"
          title="Period due"
          subtitle={periodStatusText}
          {...getSwitchProps('remindersPeriod')}
        />
        {accessLevel === 'pro' ? (
          <SwitchRow {...JOURNAL_ROW_PROPS} {...getSwitchProps('remindersJournal')} />
        ) : (
          <ListRow
            {...JOURNAL_ROW_PROPS}
            trailing={<Tag label="Pro" icon="lock-closed" color="pro" />}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </ListGroup>
      <Card>
        <TimeField
          label="Remind me at"
          hint="Both reminders use this time."
          value={profile.reminderTime}
          isDisabled={isDenied}
          onChange={(reminderTime) => runAction(() => saveReminderSettings({ reminderTime }))}
        />
      </Card>
      <TitledGroup
        title="On your lock screen"
        footnote="Reminders never mention periods or phases."
      >
        {[PERIOD_NOTIFICATION, JOURNAL_NOTIFICATION].map(({ id, title, body }) => (
          <ListRow
            key={id}
            leading={<Logo size={sizes.iconTile} />}
            title={title}
            subtitle={body}
          />
        ))}
      </TitledGroup>
      <ExactAlarmBanner />
    </Screen>
  );
}
