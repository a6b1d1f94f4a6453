import { spawnSync } from 'node:child_process';

const VALID_SETTINGS = {
  API_URL: 'https://api.example.com',
  PRIVACY_POLICY_URL: 'https://example.com/privacy',
};

function runCheck(settings) {
  return spawnSync(process.execPath, ['scripts/checkReleaseSettings.mjs'], {
    env: { ...process.env, ...VALID_SETTINGS, ...settings },
    encoding: 'utf8',
  });
}

test('HTTPS URLs pass', () => {
  expect(runCheck({}).status).toBe(0);
});

test.each([
  ['API_URL', 'http://api.example.com'],
  ['API_URL', 'https://'],
  ['PRIVACY_POLICY_URL', 'example.com/privacy'],
])('%s=%s fails with an error that names the setting', (name, value) => {
  expect(runCheck({ [name]: value })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`error: ${name}`),
  });
});
