import { EmptyState } from '../../../components/ui';
import { useServices } from '../../../context/ServicesContext';
import { useActionRunner } from '../../../hooks/useActionRunner';

const EXPLANATIONS = {
  camera: {
    icon: 'camera',
    title: 'Camera access is off',
    message:
      'Phasewell needs the camera only to take your progress photos. You can allow it in Settings.',
  },
  photoLibrary: {
    icon: 'images',
    title: 'Photo access is off',
    message: 'Phasewell reads only the photos that you choose. You can allow access in Settings.',
  },
};

export function PermissionDenied({ serviceName }) {
  const { systemSettings } = useServices();
  const runAction = useActionRunner();
  const action = { label: 'Open Settings', onPress: () => runAction(systemSettings.openSettings) };
  return <EmptyState {...EXPLANATIONS[serviceName]} action={action} />;
}
