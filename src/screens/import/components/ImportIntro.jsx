import { AppText, Button, ListGroup, ListRow } from '../../../components/ui';
import { ImportFrame } from './ImportFrame';

const PERIOD_ICON = { icon: 'water', iconColor: 'menstrual' };
const WORKOUT_ICON = { icon: 'barbell', iconColor: 'follicular' };
const SOURCES = [
  { icon: 'moon', title: 'Phasewell', subtitle: 'All your records. Use Export data in Account.' },
  {
    ...PERIOD_ICON,
    title: 'Clue',
    subtitle: 'Periods. Request your data in Settings, unzip it and choose measurements.json.',
  },
  { ...PERIOD_ICON, title: 'Flo', subtitle: 'Periods. Request your data as a JSON file.' },
  { ...PERIOD_ICON, title: 'drip', subtitle: 'Periods. Export a CSV file in Settings.' },
  {
    ...WORKOUT_ICON,
    title: 'Strong and Hevy',
    subtitle: 'Workouts, with Pro. Export a CSV file in Settings.',
  },
];

export function ImportIntro({ errorMessage, onChooseFile }) {
  const footer = <Button label="Choose a file" icon="folder-open" onPress={onChooseFile} />;
  return (
    // The key scrolls a new error into view.
    <ImportFrame key={errorMessage} errorMessage={errorMessage} footer={footer}>
      <AppText variant="title" role="heading">
        Bring your history
      </AppText>
      <AppText color="muted">
        Your file is read on this phone. You’ll see what’s in it first, and nothing you’ve logged is
        replaced.
      </AppText>
      <ListGroup>
        {SOURCES.map((source) => (
          <ListRow key={source.title} {...source} />
        ))}
      </ListGroup>
    </ImportFrame>
  );
}
