import { useMemo } from 'react';
import { ProScreen } from '../../components/pro/ProScreen';
import { TabHeader } from '../../components/TabHeader';
import { EmptyState, IconButton } from '../../components/ui';
import { useAppStore } from '../../context/StoreContext';
import { hasRecords } from '../../domain/monthlyRecords';
import { summarizeMood } from '../../domain/patterns/metrics';
import { useAccessLevel } from '../../hooks/useAccessLevel';
import { DraftBanners } from './components/DraftBanners';
import { EntryList } from './components/EntryList';
import { MoodOverviewCard } from './components/MoodOverviewCard';
import { PromptCard } from './components/PromptCard';

export function JournalScreen({ navigation }) {
  const journalEntries = useAppStore((state) => state.journalEntries);
  const cycles = useAppStore((state) => state.cycles);
  const accessLevel = useAccessLevel();
  const moodSummary = useMemo(
    () => summarizeMood(journalEntries, cycles),
    [journalEntries, cycles],
  );
  const hasEntries = hasRecords(journalEntries);

  const header = (
    <TabHeader title="Journal">
      {hasEntries && (
        <IconButton
          icon="search"
          label="Search journal"
          onPress={() => navigation.navigate('JournalSearch')}
        />
      )}
    </TabHeader>
  );
  const listHeader = (
    <>
      {accessLevel === 'pro' && <DraftBanners />}
      <PromptCard />
      {(hasEntries || accessLevel === 'free') && <MoodOverviewCard summary={moodSummary} />}
    </>
  );
  const firstEntryHint =
    accessLevel === 'lapsed' ? 'Writing one needs Pro.' : 'A mood alone is enough to begin.';
  const emptyState = (
    <EmptyState
      icon="book"
      title="No entries yet"
      message={`${firstEntryHint} Over a few cycles, your entries show what repeats for you.`}
      action={{
        label: 'See patterns',
        variant: 'secondary',
        onPress: () => navigation.navigate('Patterns'),
      }}
    />
  );

  return (
    <ProScreen feature="journal" header={header} isScrollable={false}>
      <EntryList header={listHeader} ListEmptyComponent={emptyState} />
    </ProScreen>
  );
}
