import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { TOMBSTONE } from './keys';
import { createWriteQueue } from './writeQueue';

function createQueue(initialValues = {}) {
  const storage = createMemoryStorage(initialValues);
  return { storage, setMany: jest.spyOn(storage, 'setMany'), queue: createWriteQueue(storage) };
}

beforeEach(() => jest.useFakeTimers());

it('stores the sets and removals of one synchronous run in one batch', async () => {
  const { queue, setMany } = createQueue({ old: '1' });

  queue.enqueueValue('new', '2');
  queue.enqueueValue('old', TOMBSTONE);
  await queue.waitUntilStored();

  expect(setMany.mock.calls).toEqual([[{ new: '2', old: TOMBSTONE }]]);
});

it('removes the key of a tombstone', async () => {
  const { queue, storage } = createQueue({ old: '1' });

  queue.enqueueValue('old', TOMBSTONE);
  await queue.waitUntilStored();

  expect(await storage.getAllKeys()).toEqual([]);
});

it('starts no write while an earlier one is in flight', async () => {
  const { queue, setMany } = createQueue();
  setMany.mockReturnValueOnce(new Promise(() => {}));

  queue.enqueueValue('draft', '1');
  await jest.advanceTimersByTimeAsync(0);
  queue.enqueueValue('draft', '2');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(setMany).toHaveBeenCalledTimes(1);
});

it('splits a run of 2,000 keys into ordered batches of at most 900', async () => {
  const { queue, setMany } = createQueue();

  Array.from({ length: 2_000 }, (_, index) => queue.enqueueValue(`key${index}`, '1'));
  await queue.waitUntilStored();

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries).at(-1))).toEqual(['key899', 'key1799', 'key1999']);
});

it('reports a failed write', async () => {
  const { queue, setMany } = createQueue();
  setMany.mockRejectedValue(new Error('SQLITE_FULL'));

  queue.enqueueValue('draft', '1');
  await jest.advanceTimersByTimeAsync(0);

  expect(queue.status.getState().hasFailed).toBe(true);
});

it('retries a failed write by itself', async () => {
  const { queue, setMany, storage } = createQueue();
  setMany.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  queue.enqueueValue('draft', '1');
  await jest.advanceTimersByTimeAsync(3_000);

  expect(storage.values.get('draft')).toBe('1');
});

it('merges newer values into a failed batch', async () => {
  const { queue, setMany } = createQueue();
  setMany.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  queue.enqueueValue('title', '1');
  queue.enqueueValue('draft', '1');
  await jest.advanceTimersByTimeAsync(0);

  queue.enqueueValue('draft', '2');
  await queue.waitUntilStored();

  expect(setMany).toHaveBeenLastCalledWith({ title: '1', draft: '2' });
});
