// Checks the JavaScript steps of each platform's release build, without a platform SDK.
// The output is not shipped: Gradle and Xcode make their own bundles, with the real settings.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { dependencies } from '../package.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const PLATFORMS = ['android', 'ios'] as const;
const FORBIDDEN_SOURCE_PATTERN = /^(dev|e2e|scripts|test)\/|^src\/.*\.test\.tsx?$/;
const HERMES_COMPILER_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

type Platform = (typeof PLATFORMS)[number];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const autolinkingSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: z.unknown(), ios: z.unknown() }) }),
  ),
});

function runCli(command: string, options: Record<string, string> = {}): string {
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync('react-native', [command, ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, API_URL: 'https://fivestack.example' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function hasPodspec(packageName: string): boolean {
  const fileNames = fs.readdirSync(path.join(ROOT_DIRECTORY, 'node_modules', packageName));
  return fileNames.some(fileName => fileName.endsWith('.podspec'));
}

function checkAutolinking(): void {
  const linked = autolinkingSchema.parse(JSON.parse(runCli('config'))).dependencies;
  const nativePackages = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasPodspec(name),
  );
  for (const platform of PLATFORMS) {
    const unlinkedPackages = nativePackages.filter(name => !linked[name]?.platforms[platform]);
    if (unlinkedPackages.length > 0) {
      throw new Error(`Not linked for ${platform}: ${unlinkedPackages.join(', ')}`);
    }
  }
  console.log(`Autolinking: ${nativePackages.length} native packages on both platforms`);
}

function checkSources(sourceMapPath: string): void {
  const { sources } = sourceMapSchema.parse(JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')));
  const forbiddenSources = sources
    .map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development files: ${forbiddenSources.join(', ')}`);
  }
}

function buildPlatform(platform: Platform): void {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'main.js');
  const bytecodePath = path.join(directory, 'main.hbc');
  fs.mkdirSync(directory, { recursive: true });

  runCli('codegen', { platform, outputPath: path.join(directory, 'codegen') });
  runCli('bundle', {
    platform,
    dev: 'false',
    // The Gradle and Xcode builds also pass unminified input to the Hermes compiler.
    minify: 'false',
    'entry-file': 'index.ts',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': directory,
  });
  checkSources(`${bundlePath}.map`);
  execFileSync(
    HERMES_COMPILER_PATH,
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  const megabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${path.relative(ROOT_DIRECTORY, bytecodePath)}: ${megabytes} MB`);
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkAutolinking();
// One at a time: loading NativeWind's Metro configuration empties the styles of every platform.
PLATFORMS.forEach(buildPlatform);
