import ar from './en/ar.json';
import calculator from './en/calculator.json';
import common from './en/common.json';
import editor from './en/editor.json';
import exportTexts from './en/export.json';
import finder from './en/finder.json';
import reports from './en/reports.json';
import settings from './en/settings.json';

export const catalogue = {
  ...common,
  ...calculator,
  ...finder,
  ...settings,
  ...reports,
  ...editor,
  ...exportTexts,
  ...ar,
};
