import { Banner } from '../../../components/ui';
import { useAppStore } from '../../../context/StoreContext';

/** `completedAction` is `import` or `deletion` if one has just led to the welcome screen. */
export function WelcomeNotices({ completedAction }) {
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
      {completedAction === 'import' && (
        <Banner tone="success" message="Your history is imported. Accept below to carry on." />
      )}
      {completedAction === 'deletion' && !isRemoteWipePending && (
        <Banner tone="success" message="All your data has been deleted." />
      )}
    </>
  );
}
