import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { subscribeToForeground } from '../store/monitors/subscriptions';

/**
 * Tracks the permission of a `service` that has `getPermission` and `requestPermission`. It is
 * null until known, and is read again when the user returns from Settings.
 */
export function usePermission(service) {
  const services = useServices();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    async function readPermission() {
      const result = await service.getPermission();
      // Android reports a first refusal as `undetermined`, because it would prompt again.
      setPermission((previous) =>
        result === 'undetermined' && previous === 'denied' ? previous : result,
      );
    }
    readPermission();
    return subscribeToForeground(services, readPermission);
  }, [service, services]);

  const requestPermission = useCallback(async () => {
    const result = await service.requestPermission();
    setPermission(result);
    return result;
  }, [service]);

  return { permission, requestPermission };
}
