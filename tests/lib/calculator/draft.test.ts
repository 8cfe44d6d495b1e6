import { calculatorDraftSchema, createInitialDraft, getDraftTarget } from '@/lib/calculator/draft';
import {
  setBasis,
  setEntry,
  setLength,
  setProcess,
  setTarget,
  startTimer,
  stopTimer,
} from '@/lib/calculator/draft-updates';
import { evaluateDraft, getOnTargetSpan } from '@/lib/calculator/evaluate-draft';

function buildDraft(speedMode, entries) {
  const draft = createInitialDraft('withK');
  return { ...draft, speedMode, entries: { ...draft.entries, ...entries } };
}

const BASIC_DRAFT = buildDraft('speed', { currentA: 200, voltageV: 25, speedMmMin: 300 });

describe('targets', () => {
  const magDraft = setTarget(BASIC_DRAFT, { targetMax: 2 }, 'withoutK');

  test('another process does not inherit the target', () => {
    expect(getDraftTarget(setProcess(magDraft, 'TIG'))).toEqual({});
  });

  test('returning to a process restores its target', () => {
    const draft = setProcess(setProcess(magDraft, 'TIG'), 'MAG');

    expect(getDraftTarget(draft)).toEqual({ targetMax: 2 });
  });

  test('a target is never judged under the basis of another process', () => {
    const tigDraft = setTarget(setProcess(magDraft, 'TIG'), { targetMax: 1 }, 'withK');

    expect(setProcess(tigDraft, 'MAG').heatInputBasis).toBe('withoutK');
  });

  test('a changed basis stays with the target of the selected process', () => {
    const draft = setProcess(setProcess(setBasis(magDraft, 'withK'), 'TIG'), 'MAG');

    expect(draft.heatInputBasis).toBe('withK');
  });
});

describe('updates', () => {
  test('changing the process drops an edited k', () => {
    expect(setProcess({ ...BASIC_DRAFT, kOverride: 0.7 }, 'TIG').kOverride).toBeNull();
  });

  test('editing an AR length makes it manual', () => {
    const draft = setEntry(setLength(BASIC_DRAFT, 300, 'ar'), 'lengthMm', 300);

    expect(draft.lengthSource).toBe('manual');
  });

  test('editing the time keeps an AR length', () => {
    expect(setEntry(setLength(BASIC_DRAFT, 300, 'ar'), 'timeS', 60).lengthSource).toBe('ar');
  });

  test('a clock that is set back gives no negative time', () => {
    expect(stopTimer(startTimer(BASIC_DRAFT, 50_000), 10_000).entries.timeS).toBe(0);
  });

  test('a draft with unparsed text can be stored and read', () => {
    const draft = setEntry(BASIC_DRAFT, 'currentA', { status: 'malformed', text: '2o0' });

    expect(calculatorDraftSchema.parse(JSON.parse(JSON.stringify(draft)))).toEqual(draft);
  });
});

describe('evaluateDraft', () => {
  test('a calculation holds only the readings of its mode', () => {
    const { calculation } = evaluateDraft(
      buildDraft('energy', { energyKj: 180, lengthMm: 150 }),
      0.8,
    );

    expect(calculation.readings).toEqual({
      speedMode: 'energy',
      energyKj: 180,
      lengthMm: 150,
      lengthSource: 'manual',
    });
  });

  test('an invalid field of another mode is ignored', () => {
    expect(evaluateDraft(setEntry(BASIC_DRAFT, 'timeS', 0), 0.8).status).toBe('valid');
  });

  test('an invalid field is reported before an empty one', () => {
    const draft = buildDraft('speed', { currentA: null, voltageV: 101 });

    expect(evaluateDraft(draft, 0.8)).toEqual({ status: 'invalid', parameter: 'voltageV' });
  });
});

describe('getOnTargetSpan', () => {
  const draft = setTarget(BASIC_DRAFT, { targetMin: 0.6, targetMax: 1 }, 'withK');

  test.each([
    ['currentA', 150, 250],
    ['voltageV', 18.75, 31.25],
    ['speedMmMin', 240, 400],
  ])('%s is on target from %d to %d', (parameter, min, max) => {
    expect(getOnTargetSpan(draft, 0.8, parameter)).toEqual({
      min: expect.closeTo(min),
      max: expect.closeTo(max),
    });
  });

  test('there is no span while another field is empty', () => {
    expect(getOnTargetSpan(setEntry(draft, 'voltageV', null), 0.8, 'currentA')).toBeUndefined();
  });
});
