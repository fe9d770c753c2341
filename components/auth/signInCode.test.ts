import { extractCode } from './signInCode';

it.each([
  ['123', '123'],
  ['123 456', '123456'],
  ['１２３４５６', '123456'],
  ['Valid for 10 minutes: 654321', '654321'],
  ['1234567', '123456'],
])('reads %j as the code %j', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});
