import { normalizeCode, normalizeEmail } from './input';

test.each([
  ' Kestrel@Example.COM\n',
  '\u200Ekestrel@example.com\u00A0',
  'mailto:kestrel@example.com',
  'Kes Trel <kestrel@example.com>',
  'kestrel＠example.com',
])('reads %j as an email address', input => {
  expect(normalizeEmail(input)).toBe('kestrel@example.com');
});

test.each(['123 456', '123-456', ' 123456\n', '１２３４５６', 'Your code is 123456.'])(
  'reads %j as a code',
  input => {
    expect(normalizeCode(input)).toBe('123456');
  },
);

test.each(['١٢٣ ٤٥٠', '१२३४५०', '๑๒๓๔๕๐'])('reads the code %s in native digits', input => {
  expect(normalizeCode(input)).toBe('123450');
});
