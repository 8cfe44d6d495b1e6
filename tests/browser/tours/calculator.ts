export async function runTour({ t, capture, pressButton, pressRadio, fillField, selectOption }) {
  await capture('fresh-install');

  await pressButton(t('target.label'));
  await fillField(t('target.min'), '0.6');
  await fillField(t('target.max'), '50');
  await pressButton(t('target.set'));
  await capture('first-target');

  await fillField(t('target.max'), '1');
  await pressRadio(t('basis.withK'));
  await pressButton(t('target.set'));
  await fillField(t('quantities.current'), '200');
  await fillField(t('quantities.voltage'), '25');
  await fillField(t('quantities.speed'), '300');
  await capture('within-target');

  await pressButton(t('target.label'));
  await capture('target-sheet');
  await pressButton(t('common.close'));

  await fillField(t('quantities.speed'), '30');
  await capture('unusual-value');
  await fillField(t('quantities.speed'), '0');
  await capture('invalid-input');

  await pressRadio(t('calculator.modes.lengthTime'));
  await capture('missing-length');

  await pressButton(t('pipe.title'));
  await fillField(t('pipe.diameter'), '168.3');
  await capture('pipe-sheet');
  await pressButton(t('common.close'));

  await fillField(t('quantities.length'), '100');
  await fillField(t('quantities.time'), '0:45');
  await capture('above-target');

  await pressButton(t('timer.start'));
  await capture('timer-sheet');
  await pressButton(t('timer.pause'));
  await capture('timer-paused');
  await pressButton(t('common.close'));
  await capture('timer-closed');
  await pressButton(t('timer.title'));
  await pressButton(t('timer.stop'));
  await fillField(t('quantities.time'), '0.5');
  await capture('speed-out-of-range');

  await pressButton(t('quantities.k'));
  await fillField(t('quantities.k'), '0.7');
  await capture('k-sheet');
  await pressButton(t('factor.apply'));

  await pressRadio(t('calculator.modes.energy'));
  await fillField(t('quantities.energy'), '60');
  await capture('energy-below-target');

  await selectOption(t('processes.label'), 'FCAW_S');
  await pressButton(t('quantities.k'));
  await pressRadio(t('basis.withoutK'));
  await pressButton(t('factor.apply'));
  await capture('without-k');
}
