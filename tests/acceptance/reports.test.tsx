import { screen } from '@testing-library/react-native';

import { getPhotoPath } from '@/lib/reports/photo-path';
import { restartApp } from '@/tests/support/render-app';
import { renderReportView, renderWithReports } from '@/tests/support/render-with-reports';
import { buildPass, buildPhoto } from '@/tests/support/report-builders';
import { pressButton } from '@/tests/support/user-actions';

test('check 9: deleting the report empties the list and removes its photo file', async () => {
  const { services, user, reports } = await renderWithReports(
    [{ passes: [buildPass(), buildPass()] }],
    { route: '/reports' },
  );
  const [{ id, title, photos }] = reports;
  expect([...services.files.keys()]).toContain(getPhotoPath(id, photos[0].id));

  await pressButton(user, title);
  await pressButton(user, 'Delete report');
  await pressButton(user, 'Delete');

  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  expect([...services.files.keys()]).toEqual([]);
  await restartApp(services, { route: '/reports' });
  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});

test('check 10: Export PDF shares the date, description, pass table and photos', async () => {
  const { services, user } = await renderReportView({
    description: 'S690QL butt weld',
    passes: [buildPass()],
    photos: [buildPhoto({ caption: 'Root, side A' })],
  });

  await pressButton(user, 'Export PDF');

  expect(services.activity.sharedFiles).toMatchObject([{ kind: 'pdf' }]);
  const [{ html }] = services.activity.sharedFiles;
  expect(html).toContain('2 March 2026');
  expect(html).toContain('S690QL butt weld');
  expect(html).toMatch(/<table[^]*>200<[^]*>25\.0<[^]*>300<[^]*<\/table>/);
  expect(html).toMatch(/data:image\/jpeg;base64,[^]*Root, side A/);
});
