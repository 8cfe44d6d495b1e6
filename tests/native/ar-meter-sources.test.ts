import { AR_MODULE_NAME, INTERRUPTED_ERROR_CODE } from '@/lib/ar/contract';
import { getGuidanceCode } from '@/lib/ar/guidance';
import {
  createContractQueries,
  createNativeQueries,
  findSyntaxErrorLines,
  parseSources,
} from '@/tests/support/ar-meter-sources';

const sources = parseSources();
const contract = createContractQueries(sources.contract);

describe.each(['swift', 'kotlin'])('%s', (language) => {
  const native = createNativeQueries(sources[language], language);
  const eventNames = contract.getMethodNames('ArCameraViewProps');

  test.each(sources[language])('$fileName has no syntax error', ({ root }) => {
    expect(findSyntaxErrorLines(root)).toEqual([]);
  });

  test('declares the module name of the contract', () => {
    expect(native.getArgumentValues('Name')).toEqual([AR_MODULE_NAME]);
  });

  test('declares the events of the contract', () => {
    expect(native.getArgumentValues('Events')).toEqual(eventNames);
  });

  test('names one EventDispatcher after each event', () => {
    expect(native.getDispatcherNames()).toEqual(eventNames);
  });

  test('declares the props of the contract', () => {
    const propNames = contract.getPropertyNames('ArCameraViewProps');

    expect(native.getArgumentValues('Prop')).toEqual(propNames);
  });

  test('declares the functions of the contract, with the same parameter order', () => {
    const expectedSignatures = [
      ...contract.getMethodSignatures('ArNativeModule', 'module'),
      ...contract.getMethodSignatures('ArCameraViewHandle', 'view'),
    ];

    expect(native.getFunctionSignatures()).toEqual(expectedSignatures.sort());
  });

  test('builds the payloads of the contract', () => {
    const expectedKeys = ['ArFrame', 'ArHit', 'ArAnchor', 'ArError'].map(contract.getPropertyNames);

    expect(native.getPayloadKeys().sort()).toEqual(expectedKeys.sort());
  });

  test.each(['ArHitKind', 'ArTrackingState'])('uses every %s value', (typeName) => {
    const expectedValues = contract.getUnionValues(typeName);

    expect(native.getStringLiterals()).toEqual(expect.arrayContaining(expectedValues));
  });

  test('emits the interruption code of the contract', () => {
    expect(native.getArgumentValues('emitError', 0)).toContain(INTERRUPTED_ERROR_CODE);
  });
});

test('kotlin uses every ArInstallResult value', () => {
  const literals = createNativeQueries(sources.kotlin, 'kotlin').getStringLiterals();

  expect(literals).toEqual(expect.arrayContaining(contract.getUnionValues('ArInstallResult')));
});

test('every known tracking reason in swift has specific guidance', () => {
  const payloadFiles = sources.swift.filter(({ fileName }) => fileName === 'ArMeterPayloads.swift');
  const literals = createNativeQueries(payloadFiles, 'swift').getStringLiterals();

  const genericReasons = literals
    .filter((literal) => /^[A-Z_]+$/.test(literal))
    .filter((trackingReason) => getGuidanceCode({ trackingReason }) === 'trackingLost');

  expect(genericReasons).toEqual(['UNKNOWN']);
});
