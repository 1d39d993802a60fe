import { CycleLengthScreen } from './CycleLengthScreen';
import { LastPeriodScreen } from './LastPeriodScreen';
import { PeriodLengthScreen } from './PeriodLengthScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const onboardingRoutes = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'LastPeriod', component: LastPeriodScreen },
  { name: 'CycleLength', component: CycleLengthScreen },
  { name: 'PeriodLength', component: PeriodLengthScreen },
];
