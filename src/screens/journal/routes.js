import { JournalEditorScreen } from './JournalEditorScreen';
import { JournalSearchScreen } from './JournalSearchScreen';
import { PatternsScreen } from './PatternsScreen';

export const journalRoutes = [
  { name: 'JournalEditor', component: JournalEditorScreen, isModal: true },
  { name: 'JournalSearch', component: JournalSearchScreen },
  { name: 'Patterns', component: PatternsScreen },
];
