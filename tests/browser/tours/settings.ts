export async function runTour({ page, t, capture, openTab, findControl, ...actions }) {
  const { pressButton, fillField, selectOption } = actions;
  const scrollTo = (text) => page.getByText(text, { exact: true }).last().scrollIntoViewIfNeeded();
  const getFactorLabel = (process) =>
    t('defaultFactors.field', { process: t(`processes.${process}.name`) });

  await pressButton(t('target.label'));
  await fillField(t('target.max'), '1');
  await actions.pressRadio(t('basis.withK'));
  await pressButton(t('target.set'));

  await openTab(t('tabs.settings'));
  await capture('top');
  await findControl('button', t('privacy.title')).scrollIntoViewIfNeeded();
  await capture('bottom');

  await pressButton(t('formulas.title'));
  await capture('formulas-top');
  await scrollTo(t('formulas.pulsedTitle'));
  await capture('formulas-middle');
  await scrollTo(t('formulas.disclaimer'));
  await capture('formulas-bottom');
  await pressButton(t('common.back'));

  await pressButton(t('privacy.title'));
  await capture('privacy-top');
  await scrollTo(t('ar.notice.message'));
  await capture('privacy-bottom');
  await pressButton(t('common.back'));

  await pressButton(t('defaultFactors.title'));
  await capture('default-factors');
  await fillField(getFactorLabel('SAW'), '0.95');
  await fillField(getFactorLabel('MAG'), '1.5');
  await capture('default-factors-edited');
  await pressButton(t('defaultFactors.reset'));
  await capture('default-factors-reset');
  await pressButton(t('common.back'));

  await selectOption(t('quantities.length'), 'in');
  await capture('inch-question');
  await pressButton(t('settings.inchQuestion.withoutK'));
  await capture('basis-changed');

  // A toast can cover the row, so it is activated from the keyboard.
  await findControl('button', t('defaultFactors.title')).press('Enter');
  await capture('default-factors-not-applied');
}
