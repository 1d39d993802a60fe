import { ListGroup, ListRow } from '../../../components/ui';
import { PRO_FEATURES } from '../../../constants/proFeatures';

export function ProFeatureList() {
  return (
    <ListGroup>
      {Object.values(PRO_FEATURES).map(({ icon, color, title }) => (
        <ListRow key={title} icon={icon} iconColor={color} title={title} />
      ))}
    </ListGroup>
  );
}
