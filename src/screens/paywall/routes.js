import { PaywallScreen } from './PaywallScreen';

export const paywallRoutes = [
  { name: 'Paywall', component: PaywallScreen, isModal: true },
  { name: 'Subscription', component: PaywallScreen },
];
