import { MealEditorScreen } from './MealEditorScreen';

export const eatRoutes = [{ name: 'MealEditor', component: MealEditorScreen, isModal: true }];
