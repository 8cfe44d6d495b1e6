import { createInitialDraft } from '@/lib/calculator/draft';
import { createInitialFinderDraft } from '@/lib/finder/draft';
import { hasAnyTarget, resetDraftsToBasis, usesOtherBasis } from '@/lib/preferences/change-basis';
import { buildFinderDraft } from '@/tests/support/finder-builders';

const TIG_TARGETS = { TIG: { limits: { targetMax: 1 }, basis: 'withoutK' } };

function buildDrafts({ calculator, finder } = {}) {
  return {
    calculator: { ...createInitialDraft('withK'), ...calculator },
    finder: buildFinderDraft({ target: null, ...finder }),
  };
}

test.each([
  [{}, false],
  [{ calculator: { heatInputBasis: 'withoutK' } }, true],
  [{ calculator: { targets: TIG_TARGETS } }, true],
  [{ finder: { heatInputBasis: 'withoutK' } }, true],
])('%j uses a basis other than withK: %s', (changes, expected) => {
  expect(usesOtherBasis(buildDrafts(changes), 'withK')).toBe(expected);
});

test.each([
  [{}, false],
  [{ calculator: { targets: TIG_TARGETS } }, true],
  [{ finder: { target: { max: 1 } } }, true],
])('%j has a target: %s', (changes, expected) => {
  expect(hasAnyTarget(buildDrafts(changes))).toBe(expected);
});

test('a reset applies the basis to both drafts and clears only their targets', () => {
  const drafts = buildDrafts({ calculator: { targets: TIG_TARGETS }, finder: { target: 1.2 } });
  const basis = { heatInputBasis: 'withoutK' };

  expect(resetDraftsToBasis(drafts, 'withoutK')).toEqual(
    buildDrafts({ calculator: basis, finder: basis }),
  );
});

test('a reset keeps the example of an untouched Finder', () => {
  const drafts = { ...buildDrafts(), finder: createInitialFinderDraft('withK') };

  expect(resetDraftsToBasis(drafts, 'withoutK').finder).toEqual(
    createInitialFinderDraft('withoutK'),
  );
});
