import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppStore } from '../context/StoreContext';
import { accountRoutes } from '../screens/account/routes';
import { cycleRoutes } from '../screens/cycle/routes';
import { eatRoutes } from '../screens/eat/routes';
import { galleryRoutes } from '../screens/gallery/routes';
import { importRoutes } from '../screens/import/routes';
import { journalRoutes } from '../screens/journal/routes';
import { onboardingRoutes } from '../screens/onboarding/routes';
import { paywallRoutes } from '../screens/paywall/routes';
import { trainRoutes } from '../screens/train/routes';
import { ignoreStaleActions } from './ignoreStaleActions';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

const ROUTES = [
  { name: 'Main', component: MainTabs },
  ...onboardingRoutes,
  ...paywallRoutes,
  ...cycleRoutes,
  ...trainRoutes,
  ...eatRoutes,
  ...journalRoutes,
  ...galleryRoutes,
  ...accountRoutes,
  ...importRoutes,
];

// From iOS 26, a back swipe may start anywhere by default, which conflicts with `SwipeArea`.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// An `isModal` route only slides like a modal. A native one would hide the sheets and dialogs.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };

export function RootStack() {
  const isOnboarded = useAppStore((state) => state.profile.onboardingDone);
  return (
    <Stack.Navigator
      initialRouteName={isOnboarded ? 'Main' : 'Welcome'}
      screenOptions={SCREEN_OPTIONS}
      UNSTABLE_router={ignoreStaleActions}
    >
      {ROUTES.map(({ name, component, isModal }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={isModal ? MODAL_OPTIONS : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
