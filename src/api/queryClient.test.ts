import { MutationObserver } from '@tanstack/react-query';

import { createQueryClient } from './queryClient';

it('polls a pending mutation at most once a second after its component has unmounted', () => {
  jest.useFakeTimers({ now: 0 });
  const observer = new MutationObserver(createQueryClient(), { mutationFn: () => new Promise(() => {}) });
  const unsubscribe = observer.subscribe(() => {});
  observer.mutate();

  unsubscribe();
  jest.advanceTimersToNextTimer(10);

  expect(Date.now()).toBeGreaterThanOrEqual(10_000);
});
