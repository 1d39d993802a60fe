import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useActions } from '../../context/StoreContext';
import { BILLING_NOTICES } from './subscriptionText';

/**
 * Runs the billing requests that the user starts. `onNotice` receives one of `BILLING_NOTICES`,
 * and `onProActive` is called when a request ends with Pro.
 */
export function useBillingRequests({ onNotice, onProActive }) {
  const actions = useActions();
  const { billing, haptics } = useServices();
  const showSnackbar = useSnackbar();
  const [pendingRequest, setPendingRequest] = useState(null);

  async function runRequest(name, sendRequest) {
    setPendingRequest(name);
    try {
      await sendRequest();
    } catch (error) {
      onNotice(BILLING_NOTICES[error.kind ?? 'failed']);
    }
    setPendingRequest(null);
  }

  function reportResult(isProActive, successMessage, failureNotice) {
    if (!isProActive) {
      onNotice(failureNotice);
      return;
    }
    haptics.playSuccess();
    showSnackbar({ message: successMessage });
    onProActive?.();
  }

  function purchasePlan(productId) {
    return runRequest('purchase', async () => {
      const isProActive = await actions.purchasePlan(productId);
      reportResult(isProActive, 'Welcome to Phasewell Pro.', BILLING_NOTICES.pending);
    });
  }

  function restorePurchases() {
    return runRequest('restore', async () => {
      const isProActive = await actions.restorePurchases();
      reportResult(isProActive, 'Phasewell Pro is restored.', BILLING_NOTICES.nothingToRestore);
    });
  }

  function openManage() {
    return runRequest('manage', async () => {
      await billing.openManage();
      await actions.refreshEntitlement();
    });
  }

  return { pendingRequest, purchasePlan, restorePurchases, openManage };
}
