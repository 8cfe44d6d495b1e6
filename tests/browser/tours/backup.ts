export const query = { sampleData: 1 };

/** Blocks the transfer at its second photo lookup, until `resumeTransfer` is called. */
function pauseTransfer(page) {
  return page.evaluate(() => {
    const { fileStore } = window.previewServices;
    const { exists } = fileStore;
    const directories = new Set();
    fileStore.exists = async (path) => {
      if (path.endsWith('.jpg')) directories.add(path.split('/')[1]);
      if (directories.size === 2) {
        fileStore.exists = exists;
        await new Promise((resolve) => (window.resumeTransfer = resolve));
      }
      return exists(path);
    };
  });
}

/** Removes the manifest and the photos, and damages three snapshots in different ways. */
function damageBackup(page) {
  return page.evaluate(() => {
    const { externalFiles } = window.previewServices;
    const snapshotPaths = [...externalFiles.keys()].filter((path) => path.includes('/snapshots/'));
    for (const path of [...externalFiles.keys()]) {
      if (!snapshotPaths.includes(path)) externalFiles.delete(path);
    }
    const contents = ['{"vers', '{"version":99}', ' '.repeat(3 * 1024 * 1024)];
    contents.forEach((content, index) => externalFiles.set(snapshotPaths.at(-1 - index), content));
  });
}

export async function runTour({ page, t, capture, pressButton, restart, setScenario }) {
  const chooseDirectory = () => pressButton(t('transfer.chooseDirectory'));

  await restart('/settings');
  await pressButton(t('backup.title'));
  await capture('introduction');
  await setScenario({ diskFull: true });
  await chooseDirectory();
  await capture('disk-full');

  await setScenario({ diskFull: false });
  await pauseTransfer(page);
  await chooseDirectory();
  await capture('progress');
  await pressButton(t('common.cancel'));
  await page.evaluate(() => window.resumeTransfer());
  await capture('cancelled');
  await pressButton(t('common.done'));

  await page.evaluate(() => window.previewServices.externalFiles.clear());
  await pressButton(t('backup.title'));
  await chooseDirectory();
  await capture('completed');
  await pressButton(t('common.done'));
  await capture('last-backup-date');
  await pressButton(t('backup.title'));
  await capture('introduction-with-date');

  await restart('/settings', { reset: 1 });
  await pressButton(t('backup.title'));
  await chooseDirectory();
  await capture('no-reports');
  await pressButton(t('common.done'));

  await pressButton(t('restore.title'));
  await capture('restore-introduction');
  await setScenario({ notABackup: true });
  await chooseDirectory();
  await capture('restore-not-a-backup');
  await setScenario({ notABackup: false });
  await chooseDirectory();
  await capture('restore-completed');

  await damageBackup(page);
  await restart('/settings/restore', { reset: 1 });
  await chooseDirectory();
  await capture('restore-with-problems');
}
