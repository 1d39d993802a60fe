import { useEffect, useState } from 'react';
import { PLAN_TEXT } from '../../../components/pro/subscriptionText';
import { useServices } from '../../../context/ServicesContext';

const LOADING_RESULT = { plans: null, errorKind: null };

async function loadPlans(billing) {
  try {
    const storePlans = await billing.getPlans();
    const plans = Object.keys(PLAN_TEXT).flatMap((productId) =>
      storePlans.filter((plan) => plan.productId === productId),
    );
    return plans.length > 0
      ? { plans, errorKind: null }
      : { plans: null, errorKind: 'unavailable' };
  } catch (error) {
    return { plans: null, errorKind: error.kind ?? 'failed' };
  }
}

/** Loads the store's plans, yearly first. `plans` and `errorKind` are both null while loading. */
export function usePlans() {
  const { billing } = useServices();
  const [result, setResult] = useState(LOADING_RESULT);

  useEffect(() => {
    if (result === LOADING_RESULT) {
      loadPlans(billing).then(setResult);
    }
  }, [billing, result]);

  return { ...result, reloadPlans: () => setResult(LOADING_RESULT) };
}
