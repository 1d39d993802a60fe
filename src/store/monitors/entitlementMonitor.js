import {
  combineSubscriptions,
  subscribeToFields,
  subscribeToForeground,
  subscribeToReconnect,
} from './subscriptions';

/** Checks the subscription at launch, on foreground, on reconnect and when cached Pro ends. */
export function startEntitlementMonitor({ store, actions, services }) {
  actions.refreshEntitlement();
  return combineSubscriptions([
    subscribeToForeground(services, actions.refreshEntitlement),
    subscribeToReconnect(services, actions.refreshEntitlement),
    subscribeToFields(store, ['entitlementStatus'], (_state, previousState) => {
      if (previousState.entitlementStatus === 'active') {
        actions.refreshEntitlement();
      }
    }),
  ]);
}
