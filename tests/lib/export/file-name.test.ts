import { createFileName } from '@/lib/export/file-name';

test.each([
  ['Crane boom, joint B4', '2026-03-02 Crane boom, joint B4.pdf'],
  ['Шов 溶接 🔥', '2026-03-02 Шов 溶接 🔥.pdf'],
  ['../../A\\B: "C" <D>?*|', '2026-03-02 .. .. A B C D.pdf'],
  ['Joint #4, 100%', '2026-03-02 Joint 4, 100.pdf'],
  ['Line\nbreak\u0000\u202egpj', '2026-03-02 Line break gpj.pdf'],
  ['Cut \ud83d', '2026-03-02 Cut.pdf'],
  ['Seam no. ...', '2026-03-02 Seam no.pdf'],
  ['CON', '2026-03-02 CON.pdf'],
  ['???', '2026-03-02.pdf'],
])('the title %j gives "%s"', (title, expectedName) => {
  expect(createFileName({ title, weldDate: '2026-03-02' }, 'pdf')).toBe(expectedName);
});

test.each(['溶', '용', 'ệ'])('a title of 80 × "%s" gives a name under 255 bytes', (character) => {
  const name = createFileName({ title: character.repeat(80), weldDate: '2026-03-02' }, 'csv');

  expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThan(255);
});

test('truncation does not split a surrogate pair', () => {
  const name = createFileName({ title: `${'溶'.repeat(65)}🔥🔥`, weldDate: '2026-03-02' }, 'csv');

  expect(name).toBe(`2026-03-02 ${'溶'.repeat(65)}🔥.csv`);
});
