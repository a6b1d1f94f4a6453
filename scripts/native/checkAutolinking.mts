import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { projectDirectory, readText } from './projectFiles.mts';

const IOS_ONLY_PACKAGES = ['react-native-cloud-store'];

interface CliConfig {
  dependencies: Record<
    string,
    { platforms: { ios: object | null; android: { sourceDir: string } | null } }
  >;
}

/** Every dependency that ships a podspec must link on both platforms, except IOS_ONLY_PACKAGES. */
export function checkAutolinking(): string[] {
  const output = execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
    cwd: projectDirectory,
    encoding: 'utf8',
  });
  const config = JSON.parse(output) as CliConfig;
  const { dependencies } = JSON.parse(readText('package.json')) as { dependencies: object };
  const nativePackages = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(path.join(projectDirectory, 'node_modules', name)).some(file =>
        file.endsWith('.podspec'),
      ),
  );

  const problems: string[] = [];
  for (const name of nativePackages) {
    const { ios, android } = config.dependencies[name]?.platforms ?? {};
    if (!ios) problems.push(`${name} is not linked on iOS`);
    if (Boolean(android) === IOS_ONLY_PACKAGES.includes(name)) {
      problems.push(`${name} is ${android ? 'linked' : 'not linked'} on Android`);
    }
    const gradlePath = android && path.join(android.sourceDir, 'build.gradle');
    if (
      gradlePath &&
      existsSync(gradlePath) &&
      readFileSync(gradlePath, 'utf8').includes('jcenter()')
    ) {
      problems.push(`${name} calls jcenter(), which Gradle 9 lacks; run npm run postinstall`);
    }
  }
  return problems;
}
