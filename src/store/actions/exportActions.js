import { buildExport } from '../../domain/export/buildExport';
import { RuleError } from '../../domain/RuleError';
import { waitForPaint } from '../progress';

export function createExportActions({ store, services }) {
  /** Works at every access level. Resolves when the share sheet closes, saved or not. */
  async function shareExport() {
    await waitForPaint();
    const state = store.getState();
    const text = JSON.stringify(buildExport(state, services.clock.getNow()));
    await services.exportFiles.shareJson(`phasewell-${state.today}.json`, text).catch(() => {
      const message = 'The file couldn’t be shared. Check your free space and try again.';
      throw new RuleError('exportFailed', message);
    });
  }

  return { shareExport };
}
