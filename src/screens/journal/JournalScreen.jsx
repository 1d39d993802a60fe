import { ProScreen } from '../../components/pro/ProScreen';
import { TabHeader } from '../../components/TabHeader';

export function JournalScreen() {
  return <ProScreen feature="journal" header={<TabHeader title="Journal" />} />;
}
