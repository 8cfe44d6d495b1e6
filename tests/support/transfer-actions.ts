import { act, screen } from '@testing-library/react-native';

import { flushPendingWork, renderApp } from './render-app';
import { pressButton } from './user-actions';

/** Starts the app in Settings, presses the row named `rowLabel` and chooses the directory. */
export async function startTransfer(services, rowLabel) {
  const { user } = await renderApp({ services, route: '/settings' });
  await pressButton(user, rowLabel);
  await pressButton(user, 'Choose folder');
  return user;
}

/** Blocks the lookup of `report`'s photos. Returns a function that resumes the transfer. */
export function pauseAtReport({ fileStore }, report) {
  const { exists } = fileStore;
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  fileStore.exists = async (path) => {
    if (path.startsWith(`photos/${report.id}/`)) await resumed;
    return exists(path);
  };
  return async () => {
    await act(async () => resume());
    await flushPendingWork();
  };
}

/** Returns the rows of the summary, such as `Restored: 2`. */
export function getSummaryRows() {
  return screen.queryAllByLabelText(/^[^:]+: \d+$/).map((row) => row.props['aria-label']);
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}
