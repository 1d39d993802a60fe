import { useAccessLevel } from '../../hooks/useAccessLevel';
import { Screen } from '../ui';
import { LapsedBanner } from './LapsedBanner';
import { PaywallOverlay } from './PaywallOverlay';

/**
 * A `Screen` of the Pro `feature`, a key of `PRO_FEATURES`. A free user sees it dimmed under the
 * offer; a lapsed subscriber sees it with a banner. Its controls follow `useIsReadOnly`.
 */
export function ProScreen({ feature, ...props }) {
  const accessLevel = useAccessLevel();
  return (
    <Screen
      overlay={accessLevel === 'free' ? <PaywallOverlay feature={feature} /> : null}
      notice={accessLevel === 'lapsed' ? <LapsedBanner /> : null}
      {...props}
    />
  );
}
