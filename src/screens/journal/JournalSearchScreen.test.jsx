import { screen } from '@testing-library/react-native';
import { buildProState } from '../../../test/builders';
import { buildCollection, buildEntry } from '../../../test/journalBuilders';
import { fillField, openTab, pressButton, renderApp } from '../../../test/renderApp';

async function searchJournal(query) {
  const journalEntries = buildCollection(
    buildEntry('2027-01-05', { text: 'Long walk' }),
    buildEntry('2027-01-06', { text: 'Long bath' }),
  );
  await renderApp({ state: buildProState({ journalEntries }) });
  await openTab('Journal');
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
