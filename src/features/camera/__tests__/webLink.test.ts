import { parseWebLink } from '../services/webLink';

it.each([
  ['https://upbhulekh.gov.in/khatauni?id=1', 'upbhulekh.gov.in'],
  [' HTTP://Example.com:8080/\n', 'example.com:8080'],
  ['https://other.example/x@upbhulekh.gov.in/', 'other.example'],
  ['https://upbhulekh.gov.in@other.example/', 'other.example'],
  ['https://other.example\\@upbhulekh.gov.in/', 'other.example'],
  ['https://\u0430pple.com/', 'xn--pple-43d.com'],
])('reads the host of %j as %s', (text, expectedHost) => {
  expect(parseWebLink(text)?.host).toBe(expectedHost);
});

it.each([
  'javascript:alert(1)',
  'upi://pay?pa=someone@bank',
  'intent://scan/#Intent;scheme=https;end',
  'file:///data/data/app.sihadda',
  'sihadda://camera',
  'https://',
  'https://example.com and more text',
  'गाटा 214',
])('finds no web link in %j', text => {
  expect(parseWebLink(text)).toBeNull();
});
