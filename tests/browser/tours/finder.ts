export async function runTour(context) {
  const { t, page, capture, openTab, pressButton, pressRadio, fillField, selectOption } = context;
  const scrollToLastRow = () => page.getByRole('radio').last().scrollIntoViewIfNeeded();
  const scrollToChart = () =>
    page
      .locator('[role="img"]:has(svg)')
      .evaluate((chart) => chart.scrollIntoView({ block: 'nearest' }));

  await openTab(t('tabs.finder'));
  await capture('fresh-install');
  await scrollToChart();
  await capture('single-value-chart');

  await fillField(t('quantities.voltage'), '');
  await capture('starting-voltage');
  await fillField(t('quantities.voltage'), '28');
  await fillField(t('quantities.current'), '280');
  await pressRadio(t('finder.targetModes.range'));
  await capture('missing-target');

  await fillField(t('target.max'), '1.5');
  await capture('one-limit');
  await scrollToChart();
  await capture('one-limit-chart');
  await fillField(t('target.min'), '2');
  await capture('invalid-target');

  await selectOption(t('processes.label'), 'TIG');
  await pressRadio(t('quantities.current'));
  await fillField(t('target.min'), '1');
  await fillField(t('target.max'), '1.4');
  await fillField(t('quantities.voltage'), '12');
  await fillField(t('quantities.speed'), '100');
  await capture('range');
  await scrollToChart();
  await capture('range-chart');

  await selectOption(t('finder.consumable.kinds.tungsten'), '2.4');
  await scrollToChart();
  await capture('consumable-size');
  await fillField(t('quantities.speed'), '200');
  await capture('unusual-answer');
  await fillField(t('quantities.speed'), '800');
  await capture('out-of-range');
  await scrollToLastRow();
  await capture('out-of-range-rows');

  await fillField(t('quantities.speed'), '100');
  await pressButton(t('quantities.k'));
  await capture('k-sheet');
  await pressButton(t('common.close'));

  await pressButton(t('finder.send'));
  await capture('basis-question');
  await pressRadio(t('basis.withoutK'));
  await capture('basis-chosen');
  await pressButton(t('finder.send'));
  await page.getByTestId('target-band').waitFor();
  await capture('sent');
}
