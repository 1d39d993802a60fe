import { ProScreen } from '../../components/pro/ProScreen';
import { TabHeader } from '../../components/TabHeader';

export function EatScreen() {
  return <ProScreen feature="eat" header={<TabHeader title="Eat" />} />;
}
