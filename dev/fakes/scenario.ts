export const SCENARIO_LABELS = {
  diskFull: 'Disk full',
  keyValueReadFailure: 'Key-value reads fail',
  cameraDenied: 'Camera denied',
  photoCancelled: 'Photo picker cancelled',
  corruptImage: 'One corrupt image',
  exportFailure: 'Export fails',
  exportHang: 'PDF renderer hangs',
  directoryCancelled: 'Directory picker cancelled',
  notABackup: 'Directory is not a backup',
};

export type ScenarioFlag = keyof typeof SCENARIO_LABELS;

export const SCENARIO_FLAGS = Object.keys(SCENARIO_LABELS) as ScenarioFlag[];

/** The active failure states. The fakes read it on every call, so it can be changed at any time. */
export type Scenario = Partial<Record<ScenarioFlag, boolean>>;
