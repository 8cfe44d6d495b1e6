import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import {
  calculatorDraftSchema,
  createInitialDraft,
  type CalculatorDraft,
} from '@/lib/calculator/draft';
import { createInitialFinderDraft, finderDraftSchema, type FinderDraft } from '@/lib/finder/draft';
import {
  INITIAL_PREFERENCES,
  preferencesSchema,
  processDefaultsSchema,
  type Preferences,
  type ProcessDefaults,
} from '@/lib/preferences/schemas';
import { createReportRepository, type ReportRepository } from '@/lib/reports/report-repository';
import type { Services } from '@/lib/services';
import { createTaskQueue, type TaskQueue } from '@/lib/storage/task-queue';

import {
  loadPersistedStore,
  type PersistedStore,
  type PersistenceContext,
  type StorageFailure,
} from './persisted-store';

export interface AppStores {
  /** Holds the one write queue. */
  persistence: PersistenceContext;
  reportRepository: ReportRepository;
  /** Orders the PDF print jobs of all screens. */
  enqueuePrint: TaskQueue;
  /** The latest failure to load or save one of the stores below. */
  storageStatus: StoreApi<{ failure?: StorageFailure }>;
  preferences: PersistedStore<Preferences>;
  processDefaults: PersistedStore<ProcessDefaults>;
  calculatorDraft: PersistedStore<CalculatorDraft>;
  finderDraft: PersistedStore<FinderDraft>;
}

/** Reads settings and drafts only; reports are not read at start-up. */
export async function loadAppStores({ keyValueStore, fileStore }: Services): Promise<AppStores> {
  const enqueue = createTaskQueue();
  const reportRepository = createReportRepository({
    keyValueStore,
    fileStore,
    enqueue,
    createId: randomUUID,
  });
  const storageStatus = createStore<{ failure?: StorageFailure }>(() => ({}));
  const persistence: PersistenceContext = {
    keyValueStore,
    enqueue,
    onFailure: (failure) => storageStatus.setState({ failure }),
  };

  const [preferences, processDefaults] = await Promise.all([
    loadPersistedStore(persistence, 'prefs', preferencesSchema, INITIAL_PREFERENCES),
    loadPersistedStore(persistence, 'defaults', processDefaultsSchema, {}),
  ]);
  const { heatInputBasis } = preferences.getState();
  const [calculatorDraft, finderDraft] = await Promise.all([
    loadPersistedStore(
      persistence,
      'calculatorDraft',
      calculatorDraftSchema,
      createInitialDraft(heatInputBasis),
    ),
    loadPersistedStore(
      persistence,
      'finderDraft',
      finderDraftSchema,
      createInitialFinderDraft(heatInputBasis),
    ),
  ]);

  return {
    persistence,
    reportRepository,
    enqueuePrint: createTaskQueue(),
    storageStatus,
    preferences,
    processDefaults,
    calculatorDraft,
    finderDraft,
  };
}
