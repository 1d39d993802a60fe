import { RecordCountList } from '../../../components/data/RecordCountList';
import { countRecordsByKind } from '../../../components/data/recordKinds';
import { AppText, Card } from '../../../components/ui';
import { formatFullDate } from '../../../domain/dateFormats';
import { calculateSum, formatCount } from '../../../domain/numbers';

const PROFILE_ITEM = { icon: 'person', label: 'Your profile and settings' };

function describeDateRange({ startDate, endDate }) {
  return [...new Set([startDate, endDate])].map(formatFullDate).join(' – ');
}

export function AdditionsCard({ title, plan }) {
  const { additions, dateRange, profile } = plan;
  const setCount = calculateSum(additions.workouts.map(({ sets }) => sets.length));
  const footnotes = [
    setCount > 0 && `${formatCount(setCount, 'set')} in all.`,
    additions.photos.length > 0 &&
      'Image files aren’t in an export: photos stay blank until you restore your photo backup.',
  ].filter(Boolean);

  return (
    <Card>
      <AppText variant="overline" color="muted" role="heading">
        {title}
      </AppText>
      {dateRange && <AppText variant="section">{describeDateRange(dateRange)}</AppText>}
      <RecordCountList
        counts={countRecordsByKind(additions)}
        extraItems={profile ? [PROFILE_ITEM] : []}
      />
      {footnotes.length > 0 && (
        <AppText variant="caption" color="muted">
          {footnotes.join(' ')}
        </AppText>
      )}
    </Card>
  );
}
