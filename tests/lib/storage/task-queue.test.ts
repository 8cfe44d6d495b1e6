import { setImmediate } from 'node:timers/promises';

import { createTaskQueue } from '@/lib/storage/task-queue';

test('starts a task only after the previous one has finished', async () => {
  const enqueue = createTaskQueue();
  const events = [];

  await Promise.all([
    enqueue(() => setImmediate().then(() => events.push('first finished'))),
    enqueue(async () => events.push('second started')),
  ]);

  expect(events).toEqual(['first finished', 'second started']);
});

test('a failure rejects its own task and no later one', async () => {
  const enqueue = createTaskQueue();

  const results = await Promise.allSettled([
    enqueue(() => Promise.reject(new Error('failure'))),
    enqueue(async () => 7),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled', value: 7 }]);
});
