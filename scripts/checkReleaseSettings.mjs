// Xcode and Gradle run this before they bundle a release. It needs no TypeScript loader.
import path from 'node:path';
import vm from 'node:vm';
import babel from '@babel/core';

// As in a release bundle, so that react-native-dotenv also reads .env.production.
process.env.NODE_ENV = 'production';
process.chdir(path.join(import.meta.dirname, '..'));

/** Compiles an import of `name` with the project's Babel config, and returns the inlined value. */
function readBundledSetting(name) {
  const source = `import { ${name} } from '@env'; result.value = ${name};`;
  const { code } = babel.transformSync(source, { filename: 'readBundledSetting.js' });
  const result = {};
  vm.runInNewContext(code, { result });
  return result.value;
}

for (const name of ['API_URL', 'PRIVACY_POLICY_URL']) {
  const url = readBundledSetting(name);
  if (url?.startsWith('https://') && URL.canParse(url)) continue;
  // Xcode shows a line that starts with "error:" in its issue navigator.
  console.error(
    `error: ${name} must be an https:// URL in a release build, got ${url ?? 'no value'}. Set it in .env.production or the environment.`,
  );
  process.exitCode = 1;
}
