import { createFakeKeyValueStorage } from '../../../dev/fakes/createFakeKeyValueStorage';
import { createWriteQueue } from './createWriteQueue';

function createTestQueue() {
  const values = new Map();
  const keyValueStorage = createFakeKeyValueStorage(values);
  const onFailureChange = jest.fn();
  return {
    queue: createWriteQueue({ keyValueStorage, onFailureChange }),
    values,
    keyValueStorage,
    onFailureChange,
  };
}

describe('createWriteQueue', () => {
  it('merges consecutive writes of one key', async () => {
    const { queue, keyValueStorage } = createTestQueue();
    jest.spyOn(keyValueStorage, 'setItem');
    queue.enqueue([{ key: 'a', value: 1 }]);
    queue.enqueue([{ key: 'a', value: 2 }]);
    await queue.flush();

    expect(keyValueStorage.setItem.mock.calls).toEqual([['a', '2']]);
  });

  it('keeps a write that is enqueued while its key is being written', async () => {
    const { queue, values, keyValueStorage } = createTestQueue();
    jest
      .spyOn(keyValueStorage, 'setItem')
      .mockImplementationOnce(async () => queue.enqueue([{ key: 'a', value: 2 }]));
    queue.enqueue([{ key: 'a', value: 1 }]);
    await queue.flush();

    expect(values.get('a')).toBe('2');
  });

  it('applies no later write while an earlier one fails', async () => {
    const { queue, values, keyValueStorage } = createTestQueue();
    values.set('source', '1');
    keyValueStorage.setMode('diskFull');
    queue.enqueue([
      { key: 'destination', value: 1 },
      { key: 'source', value: null },
    ]);
    await queue.flush();

    expect(values.get('source')).toBe('1');
  });

  it('reports a failure and the recovery once each', async () => {
    const { queue, keyValueStorage, onFailureChange } = createTestQueue();
    keyValueStorage.setMode('diskFull');
    queue.enqueue([{ key: 'a', value: 1 }]);
    await queue.flush();
    keyValueStorage.setMode('working');
    await queue.flush();

    expect(onFailureChange.mock.calls).toEqual([[true], [false]]);
  });
});
