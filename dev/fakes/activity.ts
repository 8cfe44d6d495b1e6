import type { PageLayout } from '@/lib/services';

export type SharedFile =
  | { kind: 'pdf'; fileName: string; html: string; layout: PageLayout }
  | { kind: 'csv'; fileName: string; text: string };

/** What the app handed to the operating system. */
export interface Activity {
  sharedFiles: SharedFile[];
  discardedUris: string[];
  systemSettingsOpenCount: number;
}

export function createActivity(): Activity {
  return { sharedFiles: [], discardedUris: [], systemSettingsOpenCount: 0 };
}
