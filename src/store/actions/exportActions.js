import { buildExport } from '../../domain/export/buildExport';
import { RuleError } from '../../domain/RuleError';
import { waitForPaint } from '../progressReporting';

export function createExportActions({ store, services }, { reportCrash }) {
  function serializeExport(state) {
    try {
      return JSON.stringify(buildExport(state, services.clock.getNow()));
    } catch (error) {
      // The recovery screen still offers the raw export.
      reportCrash();
      throw error;
    }
  }

  /** Works at every access level. Resolves when the share sheet closes, saved or not. */
  async function shareExport() {
    await waitForPaint();
    const state = store.getState();
    const text = serializeExport(state);
    await services.exportFiles.shareJson(`phasewell-${state.today}.json`, text).catch(() => {
      const message = 'The file couldn’t be shared. Check your free space and try again.';
      throw new RuleError('exportFailed', message);
    });
  }

  return { shareExport };
}
