import { Platform } from 'react-native';
import { resolveApiUrl } from '../resolveApiUrl';

test.each([
  ['ios', 'http://localhost:3000'],
  ['android', 'http://10.0.2.2:3000'],
])('a debug build on %s defaults to %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(resolveApiUrl(undefined, true)).toBe(expected);
});

test('a debug build accepts HTTP', () => {
  expect(resolveApiUrl('http://computer.local:3000', true)).toBe('http://computer.local:3000');
});

test('a release build accepts HTTPS', () => {
  expect(resolveApiUrl('https://api.example.com', false)).toBe('https://api.example.com');
});

test.each([undefined, 'http://api.example.com'])('a release build rejects %p', url => {
  expect(() => resolveApiUrl(url, false)).toThrow('API_URL');
});
