import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/ui';
import { useAppStore } from '../../../context/StoreContext';
import { formatLongDate } from '../../../domain/dateFormats';
import { useToday } from '../../../hooks/useToday';

/** Links to each draft except today's, which the prompt card links to. */
export function DraftBanners() {
  const navigation = useNavigation();
  const journalDrafts = useAppStore((state) => state.journalDrafts);
  const today = useToday();
  const dates = Object.keys(journalDrafts).filter((date) => date !== today);

  return dates.map((date) => (
    <Banner
      key={date}
      icon="create"
      title="Unsaved draft"
      message={formatLongDate(date)}
      action={{ label: 'Continue', onPress: () => navigation.navigate('JournalEditor', { date }) }}
    />
  ));
}
