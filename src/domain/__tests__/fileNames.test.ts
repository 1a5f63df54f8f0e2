import { createFileName, getMimeType } from '../fileNames';

test('a title loses the characters that file systems refuse', () => {
  expect(createFileName('राम & श्याम <12/3>', 'pdf')).toBe('राम & श्याम 12-3.pdf');
});

test('a date and a time keep their parts joined', () => {
  expect(createFileName('Photo 11/01/2027 14:30', 'jpg')).toBe('Photo 11-01-2027 14-30.jpg');
});

test('a title cannot name a parent directory', () => {
  expect(createFileName('../../secret', 'pdf')).toBe('secret.pdf');
});

test('a long Hindi title fits in 255 bytes', () => {
  expect(Buffer.byteLength(createFileName('क'.repeat(500), 'pdf'))).toBe(214);
});

test('the letter case of an extension is ignored', () => {
  expect(getMimeType('SCAN.PDF')).toBe('application/pdf');
});
