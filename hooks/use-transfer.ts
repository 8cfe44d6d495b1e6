import { useEffect, useRef, useState } from 'react';

import type { TransferOptions } from '@/lib/export/backup/backup-format';
import type { IoFailure, TransferNotice } from '@/lib/export/backup/transfer-notice';
import { playSuccessHaptic } from '@/lib/haptics';
import type { Progress } from '@/lib/progress';
import type { ExternalDirectory } from '@/lib/services';

import { useAppStores } from './use-app-stores';
import { useServices } from './use-services';

type TransferState =
  | { status: 'idle' | 'picking' }
  | { status: 'running'; progress?: Progress; isCancelling?: boolean }
  | { status: 'finished'; notice: TransferNotice };

export interface Transfer {
  state: TransferState;
  start(): void;
  cancel(): void;
}

/** Each step is called with the repository's list loaded. */
interface TransferSteps {
  /** Returns a notice if there is nothing to transfer. The picker then does not open. */
  checkPrecondition?(): TransferNotice | undefined;
  transferReports(directory: ExternalDirectory, options: TransferOptions): Promise<TransferNotice>;
  describeFailure(failure: IoFailure): TransferNotice;
}

/** Runs a backup or restore on a directory that the user picks. It reads nothing before `start`. */
export function useTransfer(steps: TransferSteps): Transfer {
  const { directoryPicker } = useServices();
  const { reportRepository } = useAppStores();
  const [state, setState] = useState<TransferState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves with `undefined` if no directory was picked. */
  async function runSteps(signal: AbortSignal): Promise<TransferNotice | undefined> {
    await reportRepository.loadList();
    const notice = steps.checkPrecondition?.();
    if (notice || signal.aborted) return notice;

    const directory = await directoryPicker.pickDirectory();
    if (!directory) return undefined;
    setState({ status: 'running' });
    return steps.transferReports(directory, {
      signal,
      onProgress: (progress) =>
        setState({ status: 'running', progress, isCancelling: signal.aborted }),
    });
  }

  function describeRejection(): TransferNotice {
    const isListLoaded = reportRepository.getListState().status === 'loaded';
    return steps.describeFailure({
      status: 'failed',
      cause: isListLoaded ? 'fileAccess' : 'reportList',
    });
  }

  async function runTransfer(): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setState({ status: 'picking' });
    const notice = await runSteps(controllerRef.current.signal).catch(describeRejection);
    controllerRef.current = undefined;
    if (notice?.tone === 'success') playSuccessHaptic();
    setState(notice ? { status: 'finished', notice } : { status: 'idle' });
  }

  return {
    state,
    start: () => void runTransfer(),
    cancel() {
      controllerRef.current?.abort();
      setState((current) =>
        current.status === 'running' ? { ...current, isCancelling: true } : current,
      );
    },
  };
}
