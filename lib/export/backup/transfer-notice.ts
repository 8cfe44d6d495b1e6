export type TransferTone = 'success' | 'warning' | 'error' | 'neutral';

export interface TransferCount {
  label: string;
  count: number;
  hint?: string;
  /** True for reports or photos that were not transferred. */
  isProblem?: boolean;
}

/** The translated outcome of a backup or restore. */
export interface TransferNotice {
  tone: TransferTone;
  title: string;
  message: string;
  warning?: string;
  /** Holds no count of zero. */
  counts: TransferCount[];
}

/** A rejection: `reportList` while the stored reports were loaded, `fileAccess` at any later step. */
export interface IoFailure {
  status: 'failed';
  cause: 'reportList' | 'fileAccess';
}

export function omitZeroCounts(counts: TransferCount[]): TransferCount[] {
  return counts.filter(({ count }) => count > 0);
}
