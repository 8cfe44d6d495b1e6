import type { ArCamera, ArMeasureResult, ArMeter } from '@/lib/services';

export function createArMeter(camera: ArCamera): ArMeter {
  const listeners = new Set<() => void>();
  let resolvePendingRequest: ((result: ArMeasureResult) => void) | undefined;

  function resolveRequest(result: ArMeasureResult): void {
    resolvePendingRequest?.(result);
    resolvePendingRequest = undefined;
  }

  return {
    async isSupported() {
      const availability = await camera.getAvailability();
      return availability === 'ready' || availability === 'installRequired';
    },
    requestPermission: () => camera.requestPermission(),
    measure() {
      // One measurement must fill one field, so only the latest caller receives it.
      resolveRequest({ status: 'cancelled' });
      return new Promise((resolve) => {
        resolvePendingRequest = resolve;
        listeners.forEach((listener) => listener());
      });
    },
    requests: {
      subscribe(onRequest) {
        listeners.add(onRequest);
        return () => listeners.delete(onRequest);
      },
      isPending: () => resolvePendingRequest !== undefined,
      resolve: resolveRequest,
    },
  };
}
