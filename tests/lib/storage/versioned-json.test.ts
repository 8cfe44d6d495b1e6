import { z } from 'zod/v3';

import { decodeVersionedJson, encodeVersionedJson } from '@/lib/storage/versioned-json';

test('decodes what it encoded', () => {
  expect(decodeVersionedJson(encodeVersionedJson(7), z.number())).toEqual({
    status: 'valid',
    value: 7,
  });
});

test.each([
  ['', 'invalid'],
  ['null', 'invalid'],
  ['{"version":1,"da', 'invalid'],
  ['{"data":7}', 'invalid'],
  ['{"version":1,"data":"7"}', 'invalid'],
  ['{"version":2,"data":7}', 'newerVersion'],
])('`%s` is %s', (text, status) => {
  expect(decodeVersionedJson(text, z.number())).toEqual({ status });
});
