import { useDeferredValue, useState } from 'react';
import { EmptyState, Screen, SearchField, StackHeader } from '../../components/ui';
import { EntryList } from './components/EntryList';

export function JournalSearchScreen() {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const header = (
    <StackHeader>
      <SearchField label="Search words and tags" value={query} onChange={setQuery} autoFocus />
    </StackHeader>
  );
  const emptyState = (
    <EmptyState
      icon="search"
      title="No matching entries"
      message="Try a shorter word, a tag or a mood."
      action={{ label: 'Show all entries', variant: 'secondary', onPress: () => setQuery('') }}
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <EntryList
        query={deferredQuery}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
}
