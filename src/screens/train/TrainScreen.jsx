import { ProScreen } from '../../components/pro/ProScreen';
import { TabHeader } from '../../components/TabHeader';

export function TrainScreen() {
  return <ProScreen feature="train" header={<TabHeader title="Train" />} />;
}
