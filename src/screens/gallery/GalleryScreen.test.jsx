import { screen } from '@testing-library/react-native';
import { buildPhotos } from '../../../test/builders/photos';
import { buildLapsedState, buildProState, buildState, PROFILE } from '../../../test/builders/state';
import { advanceTime, renderApp } from '../../../test/drivers/app';
import { fillField, pressButton, pressButtons } from '../../../test/drivers/controls';

const PHOTOS = buildPhotos(
  { takenAt: '2026-12-31' },
  { takenAt: '2027-01-05' },
  { takenAt: '2027-01-07', album: 'Side' },
  { takenAt: '2027-01-09' },
);

async function openGallery(state = buildProState({ photos: PHOTOS })) {
  const services = await renderApp({ state });
  await pressButton('Gallery');
  return services;
}

describe('the grid', () => {
  it('filters by album and phase together', async () => {
    await openGallery();
    await pressButtons('Front', 'Follicular');

    expect(screen.getAllByLabelText(/Not backed up$/)).toHaveLength(2);
  });

  it('offers to clear a filter that matches nothing', async () => {
    await openGallery();
    await pressButtons('Luteal', 'Show all photos');

    expect(screen.getAllByLabelText(/Not backed up$/)).toHaveLength(4);
  });

  it.each([
    ['free user', buildState()],
    ['lapsed subscriber', buildLapsedState({ photos: PHOTOS })],
  ])('disables Add photo for a %s', async (_description, state) => {
    await openGallery(state);

    expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
  });

  it('leads from a record without a file to Restore', async () => {
    await openGallery(buildProState({ photos: buildPhotos({ localPath: null }) }));
    await pressButtons(/Not on this phone$/, 'Restore photos');

    expect(screen.getByLabelText('Recovery code')).toBeOnTheScreen();
  });
});

describe('adding a photo', () => {
  it('dates a library photo by its capture', async () => {
    await openGallery();
    await pressButtons('Add photo', /^Photo library/, 'Save');

    expect(screen.getByLabelText(/^2 Jan 2027, \w+, Menstrual/)).toBeOnTheScreen();
  });

  it('saves a photo in a new album', async () => {
    await openGallery();
    await pressButtons('Add photo', /^Photo library/, 'New album');
    await fillField('Album name', 'Arms');
    await pressButton('Save');

    expect(screen.getByLabelText(/^2 Jan 2027, Arms/)).toBeOnTheScreen();
  });

  it('names the date to which the photo was added', async () => {
    await openGallery();
    await pressButtons('Luteal', 'Add photo', /^Photo library/, 'Save');

    expect(screen.getByText('Photo added to 2 Jan 2027.')).toBeOnTheScreen();
  });

  it('requires a name for a new album', async () => {
    await openGallery();
    await pressButtons('Add photo', /^Photo library/, 'New album', 'Save');

    expect(screen.getByText('Choose an album or name a new one.')).toBeOnTheScreen();
  });

  it('returns to the grid if the picker is cancelled', async () => {
    const { photoLibrary } = await openGallery();
    jest.spyOn(photoLibrary, 'pickPhoto').mockResolvedValue(null);
    await pressButtons('Add photo', /^Photo library/);

    expect(screen.queryByText(/^(Add a photo|New photo)$/)).toBeNull();
  });

  it('explains a denied library permission', async () => {
    const { photoLibrary } = await openGallery();
    photoLibrary.setMode('denied');
    await pressButtons('Add photo', /^Photo library/);

    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  });

  it('captures when the self-timer ends', async () => {
    await openGallery();
    await pressButtons('Add photo', /^Camera/, 'Self-timer: off', 'Take photo');
    await advanceTime(1000);
    await advanceTime(1000);
    expect(screen.queryByText('Use this photo?')).toBeNull();

    await advanceTime(1000);
    expect(screen.getByText('Use this photo?')).toBeOnTheScreen();
  });

  it('overlays the last photo of the chosen album', async () => {
    await openGallery();
    await pressButtons('Add photo', /^Camera/, 'Side', 'Pose guide');

    expect(screen.getByLabelText('Your last Side photo')).toBeOnTheScreen();
  });

  it.each([[['Retake']], [['Close']], [['Use', 'Close', 'Discard changes']]])(
    'leaves no file after %j',
    async (names) => {
      const { photoFiles } = await openGallery();
      await pressButtons('Add photo', /^Camera/, 'Take photo', ...names);

      expect(photoFiles.listFiles()).toEqual([]);
    },
  );

  it('keeps the draft while its details are entered', async () => {
    const { photoFiles } = await openGallery();
    await pressButtons('Add photo', /^Camera/, 'Take photo', 'Use');

    expect(photoFiles.listFiles()).toHaveLength(1);
  });
});

describe('a photo’s detail', () => {
  it('steps to the next photo that matches the grid’s filter', async () => {
    await openGallery();
    await pressButtons('Front', /^9 Jan 2027/, 'Older photo');

    expect(screen.getByRole('heading', { name: '5 Jan 2027' })).toBeOnTheScreen();
  });

  it('offers no step beyond the newest photo', async () => {
    await openGallery();
    await pressButtons(/^7 Jan 2027/, 'Newer photo');

    expect(screen.queryByLabelText('Newer photo')).toBeNull();
  });

  it('shows an edit after it is saved', async () => {
    await openGallery();
    await pressButtons(/^9 Jan 2027/, 'Edit');
    await fillField('Note', 'Morning light');
    await pressButton('Save');

    expect(screen.getByText('Morning light')).toBeOnTheScreen();
  });

  it('looks up no file when it edits a record without one', async () => {
    const { photoFiles } = await openGallery(
      buildProState({ photos: buildPhotos({ localPath: null }) }),
    );
    const getUriSpy = jest.spyOn(photoFiles, 'getUri');
    await pressButtons(/Not on this phone$/, 'Edit');

    expect(screen.getByText('Edit photo')).toBeOnTheScreen();
    expect(getUriSpy).not.toHaveBeenCalled();
  });

  it('lets a lapsed subscriber delete the photo', async () => {
    await openGallery(buildLapsedState({ photos: PHOTOS }));
    await pressButtons(/^9 Jan 2027/, 'Delete photo', 'Delete');

    expect(screen.getAllByLabelText(/Not backed up$/)).toHaveLength(3);
  });

  it.each([[[/Failed$/, 'Retry', 'Back']], [['Retry all']]])(
    'uploads a rejected photo after %p',
    async (names) => {
      const { backupApi } = await openGallery(
        buildProState({ profile: { ...PROFILE, photoBackup: true } }),
      );
      backupApi.setFailure('rejected');
      await pressButtons('Add photo', /^Photo library/, 'Save');
      backupApi.setFailure(null);
      await pressButtons(...names);

      expect(screen.getByLabelText(/, Backed up$/)).toBeOnTheScreen();
    },
  );
});

describe('comparing', () => {
  it('suggests an earlier photo of the same album and phase', async () => {
    await openGallery();
    await pressButton('Compare');

    expect(screen.getByLabelText('On the left: 5 Jan 2027, Front, Follicular')).toBeOnTheScreen();
    expect(screen.getByText('4 days apart')).toBeOnTheScreen();
  });

  it('narrows the choices to the album and phase of the other side', async () => {
    await openGallery();
    await pressButtons('Compare', /^Matches/);

    expect(screen.getAllByLabelText(/^\d+ \w+ \d+, \w+, \w+$/)).toHaveLength(2);
  });

  it('swaps the sides', async () => {
    await openGallery();
    await pressButtons('Compare', 'Swap');

    expect(screen.getByLabelText(/^On the left: 9 Jan/)).toBeOnTheScreen();
  });

  it('replaces the selected side', async () => {
    await openGallery();
    await pressButtons('Compare', /^On the right/, '7 Jan 2027, Side, Follicular');

    expect(screen.getByLabelText(/^On the right: 7 Jan/)).toBeOnTheScreen();
  });
});
