import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ListGroupItem, ScreenList, SectionTitle } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { useAppStore } from '../../../context/StoreContext';
import { formatMonth } from '../../../domain/dateFormats';
import { buildEntryListItems, getEntryPreview } from '../../../domain/journal/entryList';
import { formatCount } from '../../../domain/numbers';
import { EntryRow } from './EntryRow';

function MonthHeading({ month, entryCount }) {
  const countLabel = (
    <AppText variant="caption" color="muted">
      {formatCount(entryCount, 'entry', 'entries')}
    </AppText>
  );
  return (
    <View style={styles.heading}>
      <SectionTitle title={formatMonth(month)} trailing={countLabel} />
    </View>
  );
}

/** The entries by month, filtered by the optional `query`. Other props go to `ScreenList`. */
export function EntryList({ query, ...props }) {
  const journalEntries = useAppStore((state) => state.journalEntries);
  const items = useMemo(() => buildEntryListItems(journalEntries, query), [journalEntries, query]);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [query]);

  function renderItem({ item }) {
    if (item.type === 'month') {
      return <MonthHeading month={item.month} entryCount={item.entryCount} />;
    }
    return (
      <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <EntryRow entry={item.entry} preview={getEntryPreview(item.entry, query)} />
      </ListGroupItem>
    );
  }

  return (
    <ScreenList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
