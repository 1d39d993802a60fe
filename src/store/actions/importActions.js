import { sortCycles } from '../../domain/cycle/period';
import { addDays } from '../../domain/dates';
import { convertExternalRecords } from '../../domain/import/convertExternalRecords';
import { createSkipReport } from '../../domain/import/createSkipReport';
import { createImportError } from '../../domain/import/importErrors';
import { parseImportFile } from '../../domain/import/parseImportFile';
import { planImport } from '../../domain/import/planImport';
import { validateRecords } from '../../domain/import/validateRecords';
import { addRecords } from '../../domain/monthlyRecords';
import { RuleError } from '../../domain/RuleError';
import { assertProAccess } from '../access';
import { MONTHLY_FIELD_NAMES } from '../persistence/storageFormat';
import { restampCollections } from '../phaseStamping';
import { createProgressReporter, flushWithProgress, waitForPaint } from '../progressReporting';

const MAX_FILE_MEGABYTES = 50;
const BYTES_PER_MEGABYTE = 1_000_000;
// Time zones span 26 hours, so a date that the app saved can be two days ahead after travel.
const MAX_TRAVEL_DAY_COUNT = 2;

/** Formats a hexadecimal digest as a version 8 UUID (RFC 9562). */
function formatUuid(digest) {
  return digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}

/** Keeps the reference of an unchanged list, so that it is not written again. */
function appendItems(items, newItems) {
  return newItems.length > 0 ? [...items, ...newItems] : items;
}

function applyPlan(state, { additions, profile }) {
  const nextState = {
    ...state,
    profile: profile ? { ...state.profile, ...profile } : state.profile,
    cycles: sortCycles([...state.cycles, ...additions.cycles]),
    cycleRevision: state.cycleRevision + 1,
    customExercises: appendItems(state.customExercises, additions.customExercises),
    routines: appendItems(state.routines, additions.routines),
  };
  for (const name of MONTHLY_FIELD_NAMES) {
    nextState[name] = addRecords(state[name], additions[name]);
  }
  return { ...nextState, ...restampCollections(nextState) };
}

/** `onProgress` receives `{ stage, fraction }`; the stages are reading, checking and saving. */
export function createImportActions(context) {
  const { store, services, storage } = context;
  const { clock, crypto, documentPicker, notifications } = services;

  /** Resolves to `{ name, text }`, or to null if the user cancels. */
  async function pickImportDocument() {
    const pickedDocument = await documentPicker.pickDocument();
    if (!pickedDocument) {
      return null;
    }
    try {
      if (pickedDocument.size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
        throw createImportError('fileTooLarge', { maxMegabytes: MAX_FILE_MEGABYTES });
      }
      const text = await pickedDocument.readText().catch(() => {
        throw createImportError('unreadableFile');
      });
      return { name: pickedDocument.name, text };
    } finally {
      await pickedDocument.deleteCopy();
    }
  }

  function convertFile(parsedFile, onProgress) {
    return convertExternalRecords(parsedFile, {
      customExercises: store.getState().customExercises,
      updatedAt: clock.getNow().toISOString(),
      createUuid: crypto.createUuid,
      deriveUuid: (key) => crypto.computeSha256(key).then(formatUuid),
      onProgress,
    });
  }

  /**
   * Parses and validates `text`, and writes nothing. Resolves to the `file` for `saveImport` and
   * its `plan` (see `planImport`). `file.assumedUnit` is the profile's unit if neither the file nor
   * `weightUnit` gives one, and otherwise null. Rejects once `signal` is aborted.
   */
  async function prepareImport(text, { weightUnit, onProgress, signal }) {
    onProgress({ stage: 'reading', fraction: 0 });
    await waitForPaint();
    const { today, profile } = store.getState();
    const parsedFile = parseImportFile(text, { today, weightUnit, profile });
    const { source, isOwnExport, needsWeightUnit } = parsedFile;
    const assumedUnit = needsWeightUnit ? profile.weightUnit : null;
    const reportProgress = createProgressReporter({ clock, onProgress, signal });
    const candidates = isOwnExport
      ? parsedFile
      : await convertFile({ ...parsedFile, assumedUnit }, (fraction) =>
          reportProgress({ stage: 'reading', fraction }),
        );

    const latestDate = isOwnExport ? addDays(today, MAX_TRAVEL_DAY_COUNT) : today;
    const report = createSkipReport(parsedFile.skipped);
    const validFields = await validateRecords(candidates, {
      state: store.getState(),
      latestDate,
      report,
      onProgress: (fraction) => reportProgress({ stage: 'checking', fraction }),
    });
    const skipped = report.listEntries();
    const file = { ...validFields, source, isOwnExport, assumedUnit, latestDate, skipped };
    return { file, plan: planImport(file, store.getState()) };
  }

  /** Adds what `file` has and the store lacks. Resolves once that is stored; safe to repeat. */
  async function saveImport(file, { onProgress }) {
    onProgress({ stage: 'saving', fraction: 0 });
    await waitForPaint();
    // The store may have changed since the preview.
    const plan = planImport(file, store.getState());
    if (plan.needsPro) {
      assertProAccess(context);
    }
    store.setState((state) => applyPlan(state, plan));
    const isStored = await flushWithProgress(storage, (fraction) =>
      onProgress({ stage: 'saving', fraction }),
    );
    if (!isStored) {
      const message =
        'Your import isn’t saved yet. Free up some space on your phone, then try again.';
      throw new RuleError('writeFailed', message);
    }
    if (plan.profile?.remindersPeriod || plan.profile?.remindersJournal) {
      // The permission does not move between phones. The import is complete even if this fails.
      await notifications.requestPermission().catch(() => {});
    }
  }

  return { pickImportDocument, prepareImport, saveImport };
}
