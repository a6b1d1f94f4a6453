import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findCaptures, projectDirectory, readText } from './projectFiles.mts';

const HEADER_PATH = 'build/generated/ios/ReactCodegen/EarshotSpec/EarshotSpec.h';
const PROVIDERS_PATH = 'build/generated/ios/ReactCodegen/RCTModuleProviders.mm';
// Unlike Gradle, the standalone generator ignores codegenConfig.android.javaPackageName.
const JAVA_PATH =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativeEarshotSpec.java';
const OBJC_MODULE_PATH = 'ios/Earshot/RCTNativeEarshot.mm';
const KOTLIN_MODULE_PATH = 'android/app/src/main/java/app/earshot/phrasebook/EarshotModule.kt';

function generateSpecs(): { header: string; providers: string; java: string } {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'earshot-codegen-'));
  const readOutput = (filePath: string) =>
    readFileSync(path.join(outputDirectory, filePath), 'utf8');
  try {
    execFileSync(
      process.execPath,
      [
        'node_modules/react-native/scripts/generate-codegen-artifacts.js',
        '--path=.',
        '--targetPlatform=all',
        `--outputPath=${outputDirectory}`,
      ],
      { cwd: projectDirectory, stdio: 'pipe' },
    );
    return {
      header: readOutput(HEADER_PATH),
      providers: readOutput(PROVIDERS_PATH),
      java: readOutput(JAVA_PATH),
    };
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** `f(String json, Promise promise)` becomes `override fun f(json: String, promise: Promise)`. */
function toKotlinSignature(javaSignature: string): string {
  return `override fun ${javaSignature.replace(/(\w+) (\w+)/g, '$2: $1')}`;
}

function findMissingSignatures(signatures: string[], sourcePath: string): string[] {
  if (signatures.length === 0) return [`codegen declared no method for ${sourcePath}`];
  const removeWhitespace = (text: string) => text.replace(/\s/g, '');
  const source = removeWhitespace(readText(sourcePath));
  return signatures
    .filter(signature => !source.includes(removeWhitespace(signature)))
    .map(signature => `${sourcePath} lacks ${signature}`);
}

/** Runs codegen, and compares the generated signatures with both implementations. */
export function checkCodegen(): string[] {
  const { header, providers, java } = generateSpecs();
  const protocol = /@protocol NativeEarshotSpec.*?@end/s.exec(header)?.[0] ?? '';
  return [
    ...findMissingSignatures(findCaptures(protocol, /^(- [^;]+);/gm), OBJC_MODULE_PATH),
    ...findMissingSignatures(
      findCaptures(java, /public abstract void ([^;]+);/g).map(toKotlinSignature),
      KOTLIN_MODULE_PATH,
    ),
    ...(providers.includes('@"NativeEarshot": @"RCTNativeEarshot"')
      ? []
      : ['codegen does not register RCTNativeEarshot']),
  ];
}
