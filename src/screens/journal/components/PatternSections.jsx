import { AppText, Card, SectionTitle } from '../../../components/ui';
import { usePatterns } from '../hooks/usePatterns';
import { CycleDayMoodCard } from './CycleDayMoodCard';
import { FindingsCard } from './FindingsCard';
import { MetricCard } from './MetricCard';
import { MoodGridCard } from './MoodGridCard';
import { TagsByPhaseCard } from './TagsByPhaseCard';

export function PatternSections() {
  const { mood, moodByCycleDay, tagsByPhase, volume, calories, protein, weightUnit } =
    usePatterns();
  const mealRangeLabel = (
    <AppText variant="caption" color="muted">
      Up to yesterday
    </AppText>
  );

  return (
    <>
      <FindingsCard summaries={[mood, volume, calories, protein]} />
      <SectionTitle title="Mood" />
      <MetricCard label="Average mood" unit="out of 5" summary={mood} />
      {mood.count > 0 && (
        <>
          <CycleDayMoodCard days={moodByCycleDay} />
          <MoodGridCard summary={mood} />
          <TagsByPhaseCard phases={tagsByPhase} />
        </>
      )}
      <SectionTitle title="Training" />
      <MetricCard label="Volume per workout" unit={weightUnit} summary={volume} />
      <SectionTitle title="Eating" trailing={mealRangeLabel} />
      <MetricCard label="Average calories" unit="kcal a day" summary={calories} />
      <MetricCard label="Average protein" unit="g a day" summary={protein} />
      <SectionTitle title="What counts as a pattern" />
      <Card>
        <AppText>
          The same phase must be your lowest, or your highest, in at least three completed cycles
          and in more than half of those compared. Its gap from your other days must also be clearly
          bigger than your everyday ups and downs would explain.
        </AppText>
        <AppText variant="caption" color="muted">
          Days with nothing logged are left out, and partly logged days count as they are. Phases
          are estimated from your period dates. A pattern describes your records: it can’t say why,
          and it isn’t a diagnosis.
        </AppText>
      </Card>
    </>
  );
}
