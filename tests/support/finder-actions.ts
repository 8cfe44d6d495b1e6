import { createFakeServices } from '@/dev/fakes/create-fake-services';
import { encodeVersionedJson } from '@/lib/storage/versioned-json';

import { buildFinderDraft } from './finder-builders';
import { renderApp } from './render-app';

/** Starts the app on the Finder with a stored draft; see `buildFinderDraft` for `draft`. */
export function renderFinder({ draft, ...options } = {}) {
  const services = createFakeServices();
  services.values.set('finderDraft', encodeVersionedJson(buildFinderDraft(draft)));
  return renderApp({ services, route: '/finder', ...options });
}
