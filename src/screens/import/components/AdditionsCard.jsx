import { PROFILE_ITEM, RecordCountList } from '../../../components/recordCounts/RecordCountList';
import { countRecordsByKind } from '../../../components/recordCounts/recordKinds';
import { AppText, Card, OverlineHeading } from '../../../components/ui';
import { formatFullDate } from '../../../domain/dateFormats';
import { calculateSum } from '../../../domain/numbers';

/** The range wraps only between its dates. */
function describeDateRange({ startDate, endDate }) {
  return [...new Set([startDate, endDate])]
    .map((date) => formatFullDate(date).replaceAll(' ', '\u00A0'))
    .join(' – ');
}

export function AdditionsCard({ title, plan }) {
  const { additions, dateRange, profile } = plan;
  const setCount = calculateSum(additions.workouts.map(({ sets }) => sets.length));

  return (
    <Card>
      <OverlineHeading>{title}</OverlineHeading>
      {dateRange && <AppText variant="section">{describeDateRange(dateRange)}</AppText>}
      <RecordCountList
        counts={{ ...countRecordsByKind(additions), sets: setCount }}
        extraItems={profile ? [PROFILE_ITEM] : []}
      />
      {additions.photos.length > 0 && (
        <AppText variant="caption" color="muted">
          Image files aren’t in an export: photos stay blank until you restore your photo backup.
        </AppText>
      )}
    </Card>
  );
}
