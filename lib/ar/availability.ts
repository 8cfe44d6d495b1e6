import type { ArNativeModule } from './contract';

const POLL_INTERVAL_MS = 200;
const POLL_TIMEOUT_MS = 3000;

/** `unknown`: ARCore could not look the device up, which usually needs a network connection once. */
export type ArAvailability = 'ready' | 'installRequired' | 'unsupported' | 'unknown';

function parseAvailability(nativeName: string): ArAvailability {
  switch (nativeName) {
    case 'SUPPORTED_INSTALLED':
      return 'ready';
    case 'SUPPORTED_NOT_INSTALLED':
    case 'SUPPORTED_APK_TOO_OLD':
      return 'installRequired';
    case 'UNSUPPORTED_DEVICE_NOT_CAPABLE':
      return 'unsupported';
    default:
      return 'unknown';
  }
}

/**
 * Polls `getAvailability` for up to `POLL_TIMEOUT_MS` while it reports `UNKNOWN_CHECKING`.
 * Pass `undefined` if the native module is missing.
 */
export async function resolveAvailability(
  getAvailability: ArNativeModule['getAvailability'] | undefined,
): Promise<ArAvailability> {
  if (!getAvailability) {
    return 'unsupported';
  }
  let nativeName = await getAvailability();
  let elapsedMs = 0;
  while (nativeName === 'UNKNOWN_CHECKING' && elapsedMs < POLL_TIMEOUT_MS) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    elapsedMs += POLL_INTERVAL_MS;
    nativeName = await getAvailability();
  }
  return parseAvailability(nativeName);
}
