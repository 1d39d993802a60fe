import { InsightRow } from '../../../components/guidance/InsightRow';
import { ListGroup } from '../../../components/ui';
import { PHASE_STYLES } from '../../../constants/phases';
import { selectDailyCard } from '../../../domain/guidance/insightCards';
import { useCycleOverview } from '../../../hooks/useCycleOverview';

export function TodayGuidanceCard() {
  const { status, today } = useCycleOverview();
  const card = selectDailyCard(status, today);
  const { color, textColor } = status ? PHASE_STYLES[card.phase] : {};

  return (
    <ListGroup>
      <InsightRow card={card} color={color} textColor={textColor} hasSummary />
    </ListGroup>
  );
}
