/** Checks as much of the iOS and Android release builds as is possible without their SDKs. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 6_500_000;
const PLATFORMS = ['ios', 'android'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);
const projectRoot = path.resolve(import.meta.dirname, '..');
const outputDirectory = path.join(projectRoot, 'out', 'release');

function getPackageFile(packageName, ...segments) {
  const manifestPath = require.resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), ...segments);
}

/** Returns the command's standard output. Throws, with its standard error, if it fails. */
function runCommand(file, args) {
  return execFileSync(file, args, {
    cwd: projectRoot,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

function runReactNative(...args) {
  const cliPath = getPackageFile('react-native', 'cli.js');
  return runCommand(process.execPath, [cliPath, ...args]);
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

function formatMegabytes(bytes) {
  return `${(bytes / 1e6).toFixed(2)} MB`;
}

function buildBundle(platform) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  // Gradle and Xcode also leave minification to hermesc.
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  return bundlePath;
}

function checkSources(platform, bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const devDirectory = path.join(projectRoot, 'dev', path.sep);
  for (const source of sources) {
    if (path.resolve(projectRoot, source).startsWith(devDirectory)) {
      reportFailure(`${platform}: the release bundle contains ${source}`);
    }
  }
}

function checkBytecodeSize(platform, bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(
    getPackageFile(
      'hermes-compiler',
      'hermesc',
      HERMESC_PATHS[process.platform],
    ),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );
  const { size } = fs.statSync(bytecodePath);
  const summary = `${platform}: ${formatMegabytes(size)} of bytecode (limit ${formatMegabytes(MAX_BYTECODE_BYTES)})`;
  if (size > MAX_BYTECODE_BYTES) {
    reportFailure(summary);
  } else {
    console.log(summary);
  }
}

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(runReactNative('config'));
  for (const platform of PLATFORMS) {
    if (!project[platform]) {
      reportFailure(`${platform}: react-native config found no project`);
    }
    for (const { name, platforms } of Object.values(dependencies)) {
      if (!platforms[platform]) {
        reportFailure(`${platform}: ${name} is not autolinked`);
      }
    }
  }
  console.log(`autolinking: ${Object.keys(dependencies).length} libraries`);
}

function checkCodegen() {
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  runReactNative(
    'codegen',
    '--platform=all',
    `--outputPath=${codegenDirectory}`,
  );
  console.log('codegen: succeeded');
}

fs.rmSync(outputDirectory, { recursive: true, force: true });
fs.mkdirSync(outputDirectory, { recursive: true });

// Sequential, because concurrent Metro processes truncate NativeWind's shared style files.
for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  checkSources(platform, bundlePath);
  checkBytecodeSize(platform, bundlePath);
}
checkAutolinking();
checkCodegen();
