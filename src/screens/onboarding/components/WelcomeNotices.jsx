import { Banner } from '../../../components/ui';
import { useAppStore } from '../../../context/StoreContext';

/** What an import or Delete all data has left on the phone and the server. */
export function WelcomeNotices({ hasImportedData, hasDeletedData }) {
  const isRemoteWipePending = useAppStore((state) => state.isRemoteWipePending);
  return (
    <>
      {isRemoteWipePending && (
        <Banner
          icon="cloud-offline"
          title="Your photo backup isn’t deleted yet"
          message="We couldn’t reach the server. Keep Phasewell installed, and open it when you’re online to finish."
        />
      )}
      {hasImportedData && (
        <Banner tone="success" message="Your history is imported. Accept below to carry on." />
      )}
      {hasDeletedData && !hasImportedData && !isRemoteWipePending && (
        <Banner tone="success" message="All your data has been deleted." />
      )}
    </>
  );
}
