// Checks everything about the phone builds that needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/phone';
const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 5_500_000;
const FORBIDDEN_SOURCE_PREFIXES = ['dev/', 'node_modules/react-native-web/'];
const HERMESC_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const XCODE_BUILD_PHASES = {
  '.swift': 'Sources',
  '.mm': 'Sources',
  '.storyboard': 'Resources',
  '.ttf': 'Resources',
  '.xcassets': 'Resources',
  '.xcprivacy': 'Resources',
};

const readText = file => readFileSync(file, 'utf8');
const listFiles = directory => readdirSync(directory, { recursive: true });

function runReactNative(...cliArguments) {
  const options = { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] };
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], options);
}

function checkReleaseBundle(platform) {
  const bundleFile = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapFile = `${bundleFile}.map`;
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  );

  const sources = JSON.parse(readText(sourceMapFile)).sources.map(source => path.relative('.', source));
  assert(sources.includes('index.js'), `${sourceMapFile} does not list index.js`);
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_SOURCE_PREFIXES.some(prefix => source.startsWith(prefix)),
  );
  assert.deepEqual(forbiddenSources, [], `The ${platform} bundle contains development code`);

  const byteCount = statSync(bundleFile).size;
  assert(byteCount <= MAX_BUNDLE_BYTES, `${bundleFile} has ${byteCount} bytes, limit=${MAX_BUNDLE_BYTES}`);

  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
  execFileSync(hermesc, ['-O', '-w', '-emit-binary', '-out', `${bundleFile}.hbc`, bundleFile]);
  console.log(`${platform}: ${byteCount} bytes from ${sources.length} modules, compiled by hermesc`);
}

function checkCodegen() {
  const codegenDirectory = path.join(OUTPUT_DIRECTORY, 'codegen');
  runReactNative('codegen', '--platform=all', `--outputPath=${codegenDirectory}`);

  const specNames = readdirSync('specs').map(file => path.parse(file).name);
  const expectedFiles = [...specNames.map(name => `${name}Spec.java`), 'PitchwireSpecs.h', 'rnscreens.h'];
  const generatedFiles = listFiles(codegenDirectory).map(file => path.basename(file));
  for (const file of expectedFiles) assert(generatedFiles.includes(file), `Codegen did not emit ${file}`);
  console.log(`codegen: ${specNames.join(', ')}`);
}

function hasNativeCode(packageName) {
  const files = readdirSync(path.join('node_modules', packageName));
  return files.some(file => file.endsWith('.podspec')) && files.includes('android');
}

function checkAutolinking() {
  const linkedPackages = JSON.parse(runReactNative('config')).dependencies;
  const declaredNames = Object.keys(JSON.parse(readText('package.json')).dependencies);
  const nativeNames = [...declaredNames, 'react-native-screens'].filter(hasNativeCode);
  for (const name of nativeNames) {
    for (const platform of PLATFORMS) {
      assert(linkedPackages[name]?.platforms[platform], `${name} does not autolink on ${platform}`);
    }
  }
  console.log(`autolinking: ${nativeNames.length} native packages on both platforms`);
}

function checkXcodeProject() {
  const project = readText('ios/Pitchwire.xcodeproj/project.pbxproj');
  const infoPlist = readText('ios/Pitchwire/Info.plist');
  const fontFiles = readdirSync('assets/fonts').filter(file => file.endsWith('.ttf'));
  const nativeFiles = listFiles('ios/Pitchwire')
    .filter(file => path.extname(file) !== '' && !path.dirname(file).includes('.xcassets'))
    .map(file => path.basename(file));

  for (const file of [...nativeFiles, ...fontFiles]) {
    assert(project.includes(`/* ${file} */,`), `The Xcode project does not list ${file}`);
    const phase = XCODE_BUILD_PHASES[path.extname(file)];
    if (phase) assert(project.includes(`/* ${file} in ${phase} */,`), `The ${phase} phase lacks ${file}`);
  }
  for (const file of fontFiles) assert(infoPlist.includes(file), `UIAppFonts in Info.plist lacks ${file}`);
  console.log(`Xcode project: ${nativeFiles.length} native files and ${fontFiles.length} fonts listed`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkXcodeProject();
checkAutolinking();
checkCodegen();
PLATFORMS.forEach(checkReleaseBundle);
