import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalculatorDraft } from '@/lib/calculator/draft';
import {
  clearPerPassValues,
  createPass,
  parsePassDetails,
  restorePerPassValues,
} from '@/lib/calculator/pass-conversion';
import { playSuccessHaptic } from '@/lib/haptics';
import { formatResult } from '@/lib/reports/pass-text';
import { createSaveError } from '@/lib/reports/save-failure';
import { savePass, undoSavePass, type PassDestination } from '@/lib/reports/save-pass';
import type { Pass, Report } from '@/lib/reports/schemas';
import type { Calculation } from '@/lib/welding/calculation';

import { useAppStores } from './use-app-stores';
import { useCalculatorStore } from './use-calculator-draft';
import { useFormatter } from './use-formatter';
import { useShowSaveFailure } from './use-show-save-failure';
import { useShowToast } from './use-toast';

interface PassSaver {
  /** True from the start of a save. Only a failure resets it. */
  isSaving: boolean;
  saveToDestination(destination: PassDestination): Promise<void>;
}

/** Saves `calculation` with the draft's details, at most once for the life of the component. */
export function useSavePass(calculation: Calculation, onSaved: () => void): PassSaver {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const showSaveFailure = useShowSaveFailure();
  const store = useCalculatorStore();
  const { reportRepository } = useAppStores();
  const [isSaving, setIsSaving] = useState(false);
  // A second tap can arrive before `isSaving` has been rendered.
  const isLocked = useRef(false);

  async function undoSave(report: Report, pass: Pass, savedDraft: CalculatorDraft): Promise<void> {
    const number = report.passes.length;
    const isUndone = await undoSavePass(reportRepository, report, pass.id).catch(() => false);
    if (!isUndone) {
      showToast({ tone: 'error', message: t('savePass.undoFailed', { number }) });
      return;
    }
    store.commit((draft) => restorePerPassValues(draft, savedDraft));
    showToast({ tone: 'info', message: t('savePass.undone', { number }) });
  }

  async function saveToDestination(destination: PassDestination): Promise<void> {
    if (isLocked.current) return;
    const draft = store.getState();
    const details = parsePassDetails(draft.details);
    if (!details) {
      showToast({ tone: 'error', message: t('savePass.invalidDetails') });
      return;
    }

    isLocked.current = true;
    setIsSaving(true);
    const identity = { id: randomUUID(), recordedAt: new Date().toISOString() };
    const pass = createPass(calculation, details, identity);
    const result = await savePass(reportRepository, pass, destination).catch(createSaveError);
    if (result.status !== 'saved') {
      isLocked.current = false;
      setIsSaving(false);
      showSaveFailure(result);
      return;
    }

    const { report } = result;
    store.commit(clearPerPassValues);
    playSuccessHaptic();
    onSaved();
    showToast({
      tone: 'success',
      message: t('savePass.saved', {
        number: report.passes.length,
        heatInput: formatter.appendUnit(formatResult(pass, formatter), 'heatInput'),
      }),
      action: { label: t('common.undo'), onPress: () => void undoSave(report, pass, draft) },
    });
  }

  return { isSaving, saveToDestination };
}
