// Xcode and Gradle run this before they bundle a release. It needs no TypeScript loader.
import path from 'node:path';
import vm from 'node:vm';
import babel from '@babel/core';

// As in a release bundle, so that react-native-dotenv also reads .env.production.
process.env.NODE_ENV = 'production';
process.chdir(path.join(import.meta.dirname, '..'));

/** Compiles an import of API_URL with the project's Babel config, and returns the inlined value. */
function readBundledApiUrl() {
  const source = "import { API_URL } from '@env'; result.apiUrl = API_URL;";
  const { code } = babel.transformSync(source, {
    filename: 'readBundledApiUrl.js',
  });
  const result = {};
  vm.runInNewContext(code, { result });
  return result.apiUrl;
}

const apiUrl = readBundledApiUrl();
if (!apiUrl?.startsWith('https://') || !URL.canParse(apiUrl)) {
  // Xcode shows a line that starts with "error:" in its issue navigator.
  console.error(
    `error: API_URL must be an https:// URL in a release build, got ${apiUrl ?? 'no value'}. Set it in .env.production or the environment.`,
  );
  process.exit(1);
}
