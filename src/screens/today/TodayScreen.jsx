import { OpenPeriodPrompt } from '../../components/cycle/OpenPeriodPrompt';
import { LapsedBanner } from '../../components/pro/LapsedBanner';
import { LockedCard } from '../../components/pro/LockedCard';
import { TabHeader } from '../../components/TabHeader';
import { IconButton, Screen } from '../../components/ui';
import { ActiveWorkoutCard } from '../../components/workouts/ActiveWorkoutCard';
import { formatLongDate } from '../../domain/dateFormats';
import { useAccessLevel } from '../../hooks/useAccessLevel';
import { useCycleOverview } from '../../hooks/useCycleOverview';
import { CycleStatusCard } from './components/CycleStatusCard';
import { NoCycleCard } from './components/NoCycleCard';
import { TodayGuidanceCard } from './components/TodayGuidanceCard';
import { TodayJournalCard } from './components/TodayJournalCard';
import { TodayMealsCard } from './components/TodayMealsCard';

export function TodayScreen({ navigation }) {
  const { today, status } = useCycleOverview();
  const accessLevel = useAccessLevel();
  const isFree = accessLevel === 'free';

  const header = (
    <TabHeader title="Today" caption={formatLongDate(today)}>
      <IconButton
        icon="images-outline"
        label="Gallery"
        onPress={() => navigation.navigate('Gallery')}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <ActiveWorkoutCard />
      <OpenPeriodPrompt />
      {status ? <CycleStatusCard /> : <NoCycleCard />}
      {accessLevel === 'lapsed' && <LapsedBanner />}
      {isFree ? <LockedCard feature="eat" title="Today’s meals" /> : <TodayMealsCard />}
      {accessLevel === 'pro' ? (
        <TodayGuidanceCard />
      ) : (
        <LockedCard feature="guidance" title="Today’s guidance" />
      )}
      {isFree ? <LockedCard feature="journal" title="Journal prompt" /> : <TodayJournalCard />}
    </Screen>
  );
}
