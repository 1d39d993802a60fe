import { usePreventRemove } from '@react-navigation/native';
import { useSnackbar } from '../../context/SnackbarContext';
import { ImportIntro } from './components/ImportIntro';
import { ImportPreview } from './components/ImportPreview';
import { ImportProgress } from './components/ImportProgress';
import { ImportResult } from './components/ImportResult';
import { useImportFlow } from './hooks/useImportFlow';

export function ImportScreen() {
  const flow = useImportFlow();
  const { preview, progress, errorMessage, isDone, chooseFile } = flow;
  const showSnackbar = useSnackbar();

  usePreventRemove(progress?.stage === 'saving', () =>
    showSnackbar({ message: 'Your import is still being saved.' }),
  );

  if (progress) {
    return <ImportProgress {...progress} />;
  }
  if (isDone) {
    return <ImportResult plan={preview.plan} />;
  }
  if (preview) {
    return <ImportPreview flow={flow} />;
  }
  return <ImportIntro errorMessage={errorMessage} onChooseFile={chooseFile} />;
}
