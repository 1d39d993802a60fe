import { AccountScreen } from './AccountScreen';
import { ProfileScreen } from './ProfileScreen';

export const accountRoutes = [
  { name: 'Account', component: AccountScreen },
  { name: 'Profile', component: ProfileScreen },
];
