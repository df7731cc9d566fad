// Usage: node check-prebuild.mjs
// Generates the native projects in a temporary directory, which needs neither Apple's nor Android's
// SDK, and checks the iOS extension targets and the Android intent filters.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, IOSConfig } = configPlugins;

const PREBUILD_INPUTS = [
  'app.json',
  'package.json',
  'tsconfig.json',
  'assets',
  'extension',
  'src',
  'targets',
];
const EXTENSION_POINT_PATTERN = /NSExtensionPointIdentifier<\/key>\s*<string>(.+)</;

const repositoryRoot = path.join(import.meta.dirname, '..');
const projectRoot = mkdtempSync(path.join(tmpdir(), 'dogear-prebuild-'));

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectRoot, relativePath), 'utf8');
}

function runPrebuild() {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(repositoryRoot, input), path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(path.join(repositoryRoot, 'node_modules'), path.join(projectRoot, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: projectRoot, stdio: 'inherit' });
}

function readInfoPlist(project, targetName) {
  const { getBuildConfigurationForListIdAndName, unquote } = IOSConfig.XcodeUtils;
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  const [, { buildSettings }] = getBuildConfigurationForListIdAndName(project, {
    configurationListId: target.buildConfigurationList,
    buildConfiguration: 'Release',
  });
  return readProjectFile(path.join('ios', unquote(buildSettings.INFOPLIST_FILE)));
}

function checkIosTargets() {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const [appTargetId, appTarget] = IOSConfig.Target.findFirstNativeTarget(project);
  const { files: embeddedProducts } = project.buildPhaseObject(
    'PBXCopyFilesBuildPhase',
    'Embed Foundation Extensions',
    appTargetId,
  );
  const extensionPoints = embeddedProducts.map(({ comment }) => {
    const [targetName] = comment.split('.appex');
    return EXTENSION_POINT_PATTERN.exec(readInfoPlist(project, targetName))?.[1];
  });

  assert.deepEqual(extensionPoints.sort(), [
    'com.apple.Safari.web-extension',
    'com.apple.share-services',
  ]);
  assert.match(
    readInfoPlist(project, appTarget.name),
    /CFBundleURLSchemes<\/key>\s*<array>\s*<string>dogear</,
  );
  console.log(`ios: the app embeds ${extensionPoints.join(' and ')}`);
}

function checkSafariAssets() {
  const assetsDirectory = 'targets/safari/assets';
  const manifest = JSON.parse(readProjectFile(`${assetsDirectory}/manifest.json`));
  const fileNames = [
    manifest.action.default_popup,
    ...manifest.content_scripts.flatMap(({ js }) => js),
    ...Object.values(manifest.icons),
  ];

  for (const fileName of fileNames) {
    const filePath = path.join(projectRoot, assetsDirectory, fileName);
    assert.ok(existsSync(filePath), `${assetsDirectory} lacks ${fileName}`);
  }
  console.log(`safari: the target has the ${fileNames.length} files that its manifest names`);
}

/** Lists each action and data attribute of an intent filter, as in `VIEW scheme=dogear`. */
function describeIntentFilter({ action: actions, data = [] }) {
  const attributes = data.flatMap(({ $ }) => Object.entries($));
  return actions.flatMap(({ $ }) => {
    const action = $['android:name'].replace('android.intent.action.', '');
    return attributes.map(([name, value]) => `${action} ${name.replace('android:', '')}=${value}`);
  });
}

async function checkAndroidIntentFilters() {
  const { Manifest, Paths } = AndroidConfig;
  const manifest = await Manifest.readAndroidManifestAsync(
    await Paths.getAndroidManifestAsync(projectRoot),
  );
  const filters =
    Manifest.getMainActivityOrThrow(manifest)['intent-filter'].flatMap(describeIntentFilter);
  const expectedFilters = [
    'VIEW scheme=dogear',
    'VIEW host=bsky.app',
    'SEND mimeType=text/plain',
    'SEND mimeType=image/*',
    'SEND_MULTIPLE mimeType=image/*',
  ];

  for (const expected of expectedFilters) {
    assert.ok(filters.includes(expected), `MainActivity lacks ${expected}: ${filters.join(', ')}`);
  }
  console.log(`android: MainActivity handles ${expectedFilters.join(', ')}`);
}

try {
  runPrebuild();
  checkIosTargets();
  checkSafariAssets();
  await checkAndroidIntentFilters();
} finally {
  rmSync(projectRoot, { recursive: true });
}
