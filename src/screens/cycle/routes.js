import { CycleEditorScreen } from './CycleEditorScreen';

export const cycleRoutes = [{ name: 'CycleEditor', component: CycleEditorScreen, isModal: true }];
