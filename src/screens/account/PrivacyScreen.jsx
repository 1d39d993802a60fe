import { EmptyState, ListRow, Screen, StackHeader } from '../../components/ui';
import { TitledGroup } from './components/TitledGroup';

const SECTIONS = [
  {
    title: 'What stays on this phone',
    iconColor: 'follicular',
    footnote:
      'Neither goes into iCloud or Google backups. Deleting the app deletes them from this phone.',
    rows: [
      {
        icon: 'phone-portrait',
        title: 'Your records',
        subtitle: 'Periods, workouts, meals, journal entries and settings. We can’t see them.',
      },
      {
        icon: 'images',
        title: 'Your photos',
        subtitle:
          'Kept inside Phasewell with their location removed, and never added to your camera roll.',
      },
    ],
  },
  {
    title: 'What leaves, only if you choose',
    iconColor: 'primary',
    footnote: 'Delete all data, in Account, clears this phone and your photo backup.',
    rows: [
      {
        icon: 'cloud-upload',
        title: 'Photo backup',
        subtitle:
          'Photos are encrypted on your phone before they go to our server. We can’t open them, but we can read each one’s date, phase and album name.',
      },
      {
        icon: 'share',
        title: 'An export',
        subtitle:
          'It goes only where you send it. Anyone who has the file can read it, so keep it somewhere safe.',
      },
      {
        icon: 'card',
        title: 'A subscription',
        subtitle: 'Your app store handles the payment. It receives none of your records.',
      },
    ],
  },
  {
    title: 'What Phasewell may ask for',
    iconColor: 'luteal',
    rows: [
      {
        icon: 'camera',
        title: 'Camera and photo library',
        subtitle: 'Only when you add a progress photo.',
      },
      {
        icon: 'notifications',
        title: 'Notifications',
        subtitle: 'For reminders and the rest timer. They come from your phone, not from a server.',
      },
      {
        icon: 'finger-print',
        title: 'Face or fingerprint',
        subtitle: 'For app lock. Your phone checks it and tells Phasewell only yes or no.',
      },
    ],
  },
];

export function PrivacyScreen() {
  return (
    <Screen header={<StackHeader title="Privacy" />}>
      <EmptyState
        icon="shield-checkmark"
        title="Your records are yours"
        message="No account, no ads, no tracking."
      />
      {SECTIONS.map(({ title, iconColor, footnote, rows }) => (
        <TitledGroup key={title} title={title} footnote={footnote}>
          {rows.map((row) => (
            <ListRow key={row.title} iconColor={iconColor} {...row} />
          ))}
        </TitledGroup>
      ))}
    </Screen>
  );
}
