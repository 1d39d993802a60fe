import { useEffect, useRef, useState } from 'react';
import { useActions } from '../../../context/StoreContext';
import { RuleError } from '../../../domain/RuleError';
import { UNEXPECTED_ERROR_MESSAGE } from '../../../hooks/useActionRunner';

/**
 * The steps of an import. `preview` is the chosen document's `name` and `text` with the result of
 * `prepareImport`, and `progress` is non-null while a step is running.
 */
export function useImportFlow() {
  const { pickImportDocument, prepareImport, saveImport } = useActions();
  const [preview, setPreview] = useState(null);
  const [progress, setProgress] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  // Her answer for a file that states no unit, and otherwise null.
  const [weightUnit, setWeightUnit] = useState(null);
  const [isDone, setIsDone] = useState(false);
  const runningStepRef = useRef(null);

  useEffect(() => () => runningStepRef.current?.abort(), []);

  async function runStep(step) {
    if (runningStepRef.current) {
      return;
    }
    runningStepRef.current = new AbortController();
    setErrorMessage(null);
    try {
      await step({ onProgress: setProgress, signal: runningStepRef.current.signal });
    } catch (error) {
      setErrorMessage(error instanceof RuleError ? error.message : UNEXPECTED_ERROR_MESSAGE);
    }
    runningStepRef.current = null;
    setProgress(null);
  }

  function chooseFile() {
    return runStep(async (options) => {
      setPreview(null);
      setWeightUnit(null);
      const pickedDocument = await pickImportDocument();
      if (pickedDocument) {
        setPreview({ ...pickedDocument, ...(await prepareImport(pickedDocument.text, options)) });
      }
    });
  }

  function confirmImport() {
    return runStep(async (options) => {
      const { file } =
        weightUnit === preview.file.assumedUnit
          ? preview
          : await prepareImport(preview.text, { ...options, weightUnit });
      await saveImport(file, options);
      setIsDone(true);
    });
  }

  return {
    preview,
    progress,
    errorMessage,
    isDone,
    weightUnit,
    setWeightUnit,
    chooseFile,
    confirmImport,
  };
}
