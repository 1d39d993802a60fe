import { AboutScreen } from './AboutScreen';
import { AccountScreen } from './AccountScreen';
import { ExportScreen } from './ExportScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ProfileScreen } from './ProfileScreen';
import { RemindersScreen } from './RemindersScreen';

export const accountRoutes = [
  { name: 'Account', component: AccountScreen },
  { name: 'Profile', component: ProfileScreen },
  { name: 'Reminders', component: RemindersScreen },
  { name: 'Export', component: ExportScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'About', component: AboutScreen },
];
