export async function runTour(context) {
  const { t, capture, pressButton, pressRadio, fillField, findControl, setScenario } = context;
  const openSheet = () => pressButton(t('calculator.saveToReport'));

  await setScenario({ fileListFailure: true });
  await openSheet();
  await capture('load-failed');
  await setScenario({ fileListFailure: false });
  await pressButton(t('common.retry'));
  await capture('no-reports');

  await pressButton(t('reports.new'));
  await pressButton(t('savePass.create'));
  await capture('title-missing');
  await fillField(t('reportFields.title'), 'Gate post');
  await pressButton(t('savePass.create'));
  await capture('saved');
  await pressButton(t('common.undo'));
  await capture('undone');

  await context.restart('/', { sampleData: 1, largestReport: 1 });
  await openSheet();
  await pressRadio(t('layers.fill'));
  await fillField(t('pass.temperatureField'), '140');
  await fillField(t('pass.noteField'), 'Side A');
  await capture('reports');

  await setScenario({ diskFull: true });
  await pressButton('Crane boom, joint B4');
  await capture('disk-full');
  await setScenario({ diskFull: false });

  await fillField(t('pass.temperatureField'), '2000');
  await pressButton('Crane boom, joint B4');
  await findControl('searchbox', t('reports.search')).fill('xyzzy');
  await capture('invalid-details-no-match');
}
