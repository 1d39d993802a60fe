import { Fragment, useMemo, useRef, useState } from 'react';
import { OpenPeriodPrompt } from '../../components/cycle/OpenPeriodPrompt';
import { LockedCard } from '../../components/pro/LockedCard';
import { TabHeader } from '../../components/TabHeader';
import {
  Card,
  EmptyState,
  IconButton,
  ListGroupItem,
  Screen,
  ScreenList,
  SectionTitle,
} from '../../components/ui';
import { useAppStore } from '../../context/StoreContext';
import { useAccessLevel } from '../../hooks/useAccessLevel';
import { useToday } from '../../hooks/useToday';
import { CalendarSection } from './components/CalendarSection';
import { CycleListHeading } from './components/CycleListHeading';
import { CycleRow } from './components/CycleRow';
import { NextPeriodCard } from './components/NextPeriodCard';
import { PhaseGuidance } from './components/PhaseGuidance';

export function CycleScreen({ navigation }) {
  const cycles = useAppStore((state) => state.cycles);
  const isPro = useAccessLevel() === 'pro';
  const newestFirstCycles = useMemo(() => [...cycles].reverse(), [cycles]);
  const today = useToday();
  const listRef = useRef(null);
  const [resetCount, setResetCount] = useState(0);

  function showToday() {
    setResetCount(resetCount + 1);
    listRef.current.scrollToTop();
  }

  const header = (
    <TabHeader title="Cycle">
      <IconButton icon="today-outline" label="Go to today" onPress={showToday} />
    </TabHeader>
  );
  // A new key resets the month, the selected date and the guidance phase.
  const listHeader = (
    <Fragment key={`${today}-${resetCount}`}>
      <OpenPeriodPrompt />
      <CalendarSection listRef={listRef} />
      {cycles.length > 0 && <NextPeriodCard />}
      <SectionTitle title="Guidance" />
      {isPro ? (
        <PhaseGuidance />
      ) : (
        <LockedCard feature="guidance" title="Guidance for every phase" />
      )}
      <CycleListHeading />
    </Fragment>
  );
  const emptyState = (
    <Card>
      <EmptyState
        icon="water"
        color="menstrual"
        title="No periods logged yet"
        message="Add your last period to see your phases and predictions."
        action={{ label: 'Add a period', onPress: () => navigation.navigate('CycleEditor') }}
      />
    </Card>
  );

  function renderCycle({ index }) {
    return (
      <ListGroupItem isFirst={index === 0} isLast={index === cycles.length - 1}>
        <CycleRow cycles={cycles} index={cycles.length - 1 - index} />
      </ListGroupItem>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <ScreenList
        ref={listRef}
        header={listHeader}
        data={newestFirstCycles}
        keyExtractor={(cycle) => cycle.id}
        renderItem={renderCycle}
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
}
