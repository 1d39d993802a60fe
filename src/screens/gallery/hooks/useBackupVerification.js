import { useEffect } from 'react';
import { useActions } from '../../../context/StoreContext';

/** Verifies the backup when a screen that shows upload states opens. */
export function useBackupVerification() {
  const { verifyBackup } = useActions();
  useEffect(() => {
    verifyBackup();
  }, [verifyBackup]);
}
