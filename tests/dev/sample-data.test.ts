import { createLargestReport, generateReports } from '@/dev/sample-data/generated-reports';
import { createSampleReports } from '@/dev/sample-data/sample-reports';
import { reportSchema } from '@/lib/reports/schemas';
import { getTargetBand } from '@/lib/welding/target';

const NOW = new Date(2027, 0, 11, 12);

test.each([
  ['sample', () => createSampleReports(NOW)],
  ['largest', () => [createLargestReport(NOW)]],
  ['generated', () => generateReports(500, 1, NOW)],
])('the %s reports are valid', (_name, createReports) => {
  const reports = createReports();

  expect(reportSchema.array().parse(reports)).toEqual(reports);
});

test('the only sample pass outside its target is the fifth of the crane boom', () => {
  const passes = createSampleReports(NOW).flatMap((report) => report.passes);

  const outsidePasses = passes.filter((pass) =>
    ['above', 'below'].includes(getTargetBand(pass.heatInputKjMm, pass)),
  );

  expect(outsidePasses).toEqual([passes[4]]);
});

test('equal seeds generate equal reports', () => {
  expect(generateReports(20, 7, NOW)).toEqual(generateReports(20, 7, NOW));
});

test('10,000 generated reports have distinct ids', () => {
  expect(new Set(generateReports(10_000).map((report) => report.id)).size).toBe(10_000);
});
