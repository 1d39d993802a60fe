import { createTestStore } from '../../../test/drivers/store';

describe('pickImportDocument', () => {
  it('resolves to the name and text of the file', async () => {
    const { actions, services } = await createTestStore();
    services.documentPicker.setDocument({ name: 'a.json', text: '{}' });

    expect(await actions.pickImportDocument()).toEqual({ name: 'a.json', text: '{}' });
  });

  it('deletes the picker’s copy', async () => {
    const { actions, services } = await createTestStore();
    services.documentPicker.setDocument({ text: '{}' });
    await actions.pickImportDocument();

    expect(services.documentPicker.countCopies()).toBe(0);
  });

  it.each([
    [50_000_001, 'fileTooLarge', 0],
    [50_000_000, 'unreadableFile', 1],
  ])('refuses a binary file of %i bytes as %s after %i reads', async (size, kind, readCount) => {
    const { actions, services } = await createTestStore();
    const pickedDocument = {
      size,
      readText: jest.fn().mockRejectedValue(new Error('Not text')),
      deleteCopy: jest.fn(),
    };
    jest.spyOn(services.documentPicker, 'pickDocument').mockResolvedValue(pickedDocument);

    await expect(actions.pickImportDocument()).rejects.toMatchObject({ kind });
    expect(pickedDocument.readText).toHaveBeenCalledTimes(readCount);
    expect(pickedDocument.deleteCopy).toHaveBeenCalled();
  });
});
