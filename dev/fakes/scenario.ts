export const SCENARIO_LABELS = {
  diskFull: 'Disk full',
  keyValueReadFailure: 'Key-value reads fail',
  fileListFailure: 'Reports fail to load',
  cameraDenied: 'Camera denied',
  photoCancelled: 'Photo picker cancelled',
  corruptImage: 'One corrupt image',
  exportFailure: 'Export fails',
  exportHang: 'PDF renderer hangs',
  directoryCancelled: 'Directory picker cancelled',
  notABackup: 'Directory is not a backup',
};

export const AR_SCENARIO_LABELS = {
  arUnsupported: 'Unsupported',
  arAvailabilityUnknown: 'Support unknown',
  arNotice: 'ARCore notice',
  arInstallRequired: 'Install required',
  arInstallFailure: 'Install fails',
  arPermissionPending: 'Prompt open',
  arInitializing: 'Initializing',
  arNoSurface: 'No surface',
  arInsufficientLight: 'Too dark',
  arExcessiveMotion: 'Moving too fast',
  arInsufficientFeatures: 'No features',
  arRelocalizing: 'Relocalizing',
  arCameraUnavailable: 'Camera in use',
  arTrackingLost: 'Tracking lost',
  arInterrupted: 'Interrupted',
  arSessionFailure: 'Camera error',
  arFixedLength: 'Fixed length',
  arCancelled: 'Always cancelled',
};

export type ScenarioFlag = keyof typeof SCENARIO_LABELS | keyof typeof AR_SCENARIO_LABELS;

export const SCENARIO_FLAGS = Object.keys({
  ...SCENARIO_LABELS,
  ...AR_SCENARIO_LABELS,
}) as ScenarioFlag[];

/** The active failure states. The fakes read it on every call, so it can be changed at any time. */
export type Scenario = Partial<Record<ScenarioFlag, boolean>>;
