import { screen } from '@testing-library/react-native';
import { buildCollection } from '../../../test/builders/collections';
import { buildEntry } from '../../../test/builders/journal';
import { buildProState } from '../../../test/builders/state';
import { fillField, pressButton } from '../../../test/drivers/controls';
import { renderTab } from '../../../test/drivers/flows';

async function searchJournal(query) {
  const journalEntries = buildCollection(
    buildEntry('2027-01-05', { text: 'Long walk' }),
    buildEntry('2027-01-06', { text: 'Long bath' }),
  );
  await renderTab('Journal', { state: buildProState({ journalEntries }) });
  await pressButton('Search journal');
  await fillField('Search words and tags', query);
}

describe('JournalSearchScreen', () => {
  it('lists only the matching entries', async () => {
    await searchJournal('walk');

    expect(screen.getByText(/^Long/)).toHaveTextContent('Long walk');
  });

  it('says when nothing matches', async () => {
    await searchJournal('swim');

    expect(screen.getByText('No matching entries')).toBeOnTheScreen();
  });
});
