import { openPreview } from '@/tests/browser/support/open-preview';
import { createPageActions } from '@/tests/browser/support/page-actions';

let preview;

afterEach(() => preview.close());

test('"New report" is refused at 10,000 reports', async () => {
  preview = await openPreview({ route: '/reports', query: { reportCount: 10_000 } });
  const { page } = preview;
  await page.getByTestId('report-row').first().waitFor();

  await createPageActions(page).pressButton('New report');

  await page.getByText(/The app holds up to .+ reports/).waitFor();
  expect(new URL(page.url()).pathname).toBe('/reports');
});
