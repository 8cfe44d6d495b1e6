/** Swipes the report's row open, and returns the Delete button behind it. */
export async function swipeReportRow(page, title, deleteLabel) {
  const row = page.getByRole('button', { name: title, exact: true });
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 40, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 180, y + height / 2, { steps: 8 });
  await page.mouse.up();
  // The button is hidden from the accessibility tree, so it has no role.
  return page
    .getByTestId('swipe-row')
    .filter({ has: row })
    .getByLabel(deleteLabel, { exact: true });
}
