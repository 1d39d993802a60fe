import { listRecords } from '../../src/domain/monthlyRecords';

const OPTIONS = { onProgress: () => {} };

/** Resolves to the text of the export file. */
export async function exportText({ actions, services }) {
  await actions.shareExport();
  return services.exportFiles.getSharedFile().text;
}

/** Imports `text` and resolves to the previewed plan. */
export async function importText({ actions }, text, options) {
  const { file, plan } = await actions.prepareImport(text, { ...OPTIONS, ...options });
  await actions.saveImport(file, { ...OPTIONS, ...options });
  return plan;
}

/** Returns every record of `appStore`, without the photo fields that belong to one phone. */
export function getPortableRecords({ store }) {
  const { cycles, customExercises, routines, workouts, meals, journalEntries, photos } =
    store.getState();
  const photoRecords = listRecords(photos).map(
    ({ id, takenAt, album, note, phase, updatedAt }) => ({
      id,
      takenAt,
      album,
      note,
      phase,
      updatedAt,
    }),
  );
  return { cycles, customExercises, routines, workouts, meals, journalEntries, photoRecords };
}
