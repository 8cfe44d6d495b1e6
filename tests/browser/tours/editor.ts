export async function runTour(context) {
  const { t, page, capture, pressButton, fillField, openTab, findControl, setScenario } = context;
  const waitForPhoto = (number, total) =>
    findControl('button', t('photos.position', { number, total })).waitFor();

  await openTab(t('tabs.reports'));
  await pressButton(t('reports.new'));
  await capture('new-report');

  await fillField(t('reportFields.initials'), 'J. Kowalczyk');
  await pressButton(t('editor.save'));
  await capture('invalid-fields');

  await fillField(t('reportFields.title'), 'Crane boom, joint B4');
  await fillField(t('reportFields.initials'), 'JK');
  await fillField(t('reportFields.reference'), 'WPS 135-07');
  await fillField(t('reportFields.description'), 'S690QL, 15 mm single-V butt weld.');
  await pressButton(t('reportFields.weldDate'));
  await capture('date-sheet');
  await pressButton(t('common.done'));

  await pressButton(t('reportView.addPass'));
  await capture('new-pass');
  await context.pressRadio(t('layers.root'));
  await fillField(t('pass.temperatureField'), '900');
  await pressButton(t('passEditor.save'));
  await capture('invalid-pass-details');
  await fillField(t('pass.temperatureField'), '120');
  await pressButton(t('passEditor.save'));
  await pressButton(t('reportView.addPass'));
  await context.pressRadio(t('layers.fill'));
  await pressButton(t('passEditor.save'));

  await pressButton(t('passEditor.options', { number: 1 }));
  await capture('pass-options');
  await pressButton(t('common.remove'));
  await findControl('button', t('common.cancel')).waitFor();
  await capture('remove-pass');
  await pressButton(t('common.cancel'));

  await setScenario({ cameraDenied: true });
  await pressButton(t('photos.camera'));
  await capture('camera-denied');
  await pressButton(t('common.close'));

  await setScenario({ cameraDenied: false, diskFull: true });
  await pressButton(t('photos.camera'));
  await page.getByText(t('photos.diskFull', { count: 1 })).waitFor();
  await capture('photo-disk-full');

  await setScenario({ diskFull: false, corruptImage: true });
  await pressButton(t('photos.gallery'));
  await waitForPhoto(2, 2);
  await capture('corrupt-image');

  await pressButton(t('photos.position', { number: 1, total: 2 }));
  await pressButton(t('photos.caption'));
  await fillField(t('photos.caption'), 'Root, side A. '.repeat(11));
  await capture('caption-too-long');
  await fillField(t('photos.caption'), 'Root, side A');
  await pressButton(t('common.done'));
  await capture('viewer');
  await pressButton(t('photos.next'));
  await pressButton(t('common.delete'));
  await capture('delete-photo');
  await pressButton(t('common.delete'));
  await findControl('heading', t('photos.position', { number: 1, total: 1 })).waitFor();
  await pressButton(t('common.close'));

  await pressButton(t('common.back'));
  await capture('discard-changes');
  await pressButton(t('editor.keepEditing'));

  await context.restart();
  await page.getByText(t('editor.restored')).waitFor();
  await capture('restored-draft');

  await pressButton(t('editor.save'));
  await findControl('button', 'Crane boom, joint B4').waitFor();
  await context.restart('/reports', { removePhotoFile: 1 });
  await pressButton('Crane boom, joint B4');
  await pressButton(t('common.edit'));
  await page.evaluate(() => {
    window.previewServices.jpegEncoder.encodeBytes = () => new Promise(() => undefined);
  });
  await pressButton(t('photos.camera'));
  await findControl('button', t('deleteReport.action')).scrollIntoViewIfNeeded();
  await capture('missing-photo-and-progress');
}
