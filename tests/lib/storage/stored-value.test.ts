import { z } from 'zod/v3';

import { createMemoryKeyValueStore } from '@/dev/fakes/memory-key-value-store';
import { createStoredValue } from '@/lib/storage/stored-value';
import { createTaskQueue } from '@/lib/storage/task-queue';

const UNREADABLE_TEXTS = ['{"version":1,"da', '{"version":2,"data":7}'];

function setUpStoredValue(storedText, storeOptions = {}) {
  const values = new Map(storedText === undefined ? [] : [['count', storedText]]);
  const keyValueStore = createMemoryKeyValueStore({ values, ...storeOptions });
  const storedValue = createStoredValue(
    { keyValueStore, enqueue: createTaskQueue() },
    'count',
    z.number(),
  );
  return { values, storedValue };
}

test('a key that was never saved is missing', async () => {
  expect(await setUpStoredValue().storedValue.load()).toEqual({ status: 'missing' });
});

test('loads the last of several concurrent saves', async () => {
  const { storedValue } = setUpStoredValue();

  await Promise.all([1, 2, 3].map((count) => storedValue.save(count)));

  expect(await storedValue.load()).toEqual({ status: 'valid', value: 3 });
});

test.each(UNREADABLE_TEXTS)('`%s` is unreadable, not missing', async (text) => {
  expect(await setUpStoredValue(text).storedValue.load()).toEqual({ status: 'unreadable' });
});

test.each(UNREADABLE_TEXTS)('`%s` is copied once before it is overwritten', async (text) => {
  const { values, storedValue } = setUpStoredValue(text);
  await storedValue.load();

  await storedValue.save(1);
  await storedValue.save(2);

  expect([...values].filter(([key]) => key !== 'count')).toEqual([
    [expect.stringMatching(/^unreadable:count:\d+$/), text],
  ]);
});

test('a value that the store fails to read is not overwritten', async () => {
  const { values, storedValue } = setUpStoredValue('too long', { maxReadableBytes: 4 });
  await storedValue.load();

  await expect(storedValue.save(1)).rejects.toThrow('Row too big');
  expect(values.get('count')).toBe('too long');
});

test('a failed write rejects', async () => {
  const { storedValue } = setUpStoredValue(undefined, { maxTotalBytes: 4 });

  await expect(storedValue.save(1)).rejects.toThrow('disk is full');
});
