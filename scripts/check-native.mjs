// Checks the native projects as far as possible without an SDK.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {describe, it} from 'node:test';
import {XMLParser} from 'fast-xml-parser';
import plist from 'plist';
import sharp from 'sharp';

const ANDROID_SOURCES = 'android/app/src/main';
const IOS_SOURCES = 'ios/Porchlight';
const CODEGEN_DIRECTORY = 'build/codegen';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: tagName => tagName === 'uses-permission',
});

function readText(...pathSegments) {
  return readFileSync(join(...pathSegments), 'utf8');
}

/** Throws when the file is not well-formed. */
function readXml(...pathSegments) {
  return xmlParser.parse(readText(...pathSegments), true);
}

function listFiles(directory, pattern) {
  return readdirSync(directory, {recursive: true})
    .filter(path => pattern.test(path))
    .map(path => join(directory, path));
}

function runNode(...args) {
  return execFileSync(process.execPath, args, {encoding: 'utf8'});
}

const cliConfig = JSON.parse(
  runNode('node_modules/react-native/cli.js', 'config'),
);
const libraries = Object.values(cliConfig.dependencies);

describe('libraries', () => {
  it('are autolinked on both platforms', () => {
    assert.notEqual(libraries.length, 0);
    for (const {name, platforms} of libraries) {
      assert.ok(platforms.android, `${name} is not autolinked on Android.`);
      assert.ok(platforms.ios, `${name} is not autolinked on iOS.`);
    }
  });

  it('pass codegen on both platforms', () => {
    rmSync(CODEGEN_DIRECTORY, {recursive: true, force: true});
    runNode(
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      '--targetPlatform=all',
      `--outputPath=${CODEGEN_DIRECTORY}`,
    );

    for (const {root} of libraries) {
      const {codegenConfig} = JSON.parse(readText(root, 'package.json'));
      // Such a library ships its generated code, and codegen skips it.
      if (codegenConfig.includesGeneratedCode) {
        continue;
      }
      for (const header of [
        `android/app/build/generated/source/codegen/jni/${codegenConfig.name}.h`,
        `build/generated/ios/ReactCodegen/${codegenConfig.name}JSI.h`,
      ]) {
        const path = join(CODEGEN_DIRECTORY, header);
        assert.ok(existsSync(path), `Codegen did not write ${path}.`);
      }
    }
  });
});

describe('Android project', () => {
  const {manifest} = readXml(ANDROID_SOURCES, 'AndroidManifest.xml');
  const {application} = manifest;

  it('has well-formed resources', () => {
    for (const path of listFiles(ANDROID_SOURCES, /\.xml$/)) {
      assert.doesNotThrow(() => readXml(path), path);
    }
  });

  it('requests only the permissions in use, with those of its libraries', () => {
    const libraryManifests = libraries
      .map(({platforms}) => join(platforms.android.sourceDir, 'src/main'))
      .flatMap(directory => listFiles(directory, /^AndroidManifest.*\.xml$/))
      .map(path => readXml(path).manifest);

    const permissions = new Set();
    for (const source of [...libraryManifests, manifest]) {
      for (const permission of source['uses-permission'] ?? []) {
        if (permission['tools:node'] === 'remove') {
          permissions.delete(permission['android:name']);
        } else {
          permissions.add(permission['android:name']);
        }
      }
    }

    assert.deepEqual([...permissions].sort(), [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('includes the databases in the system backup', () => {
    const readRules = attribute =>
      readXml(ANDROID_SOURCES, 'res', `${application[attribute].slice(1)}.xml`);
    const expectedRules = {include: {domain: 'database', path: '.'}};

    assert.equal(application['android:allowBackup'], 'true');
    assert.deepEqual(readRules('android:fullBackupContent'), {
      'full-backup-content': expectedRules,
    });
    assert.deepEqual(readRules('android:dataExtractionRules'), {
      'data-extraction-rules': {
        'cloud-backup': expectedRules,
        'device-transfer': expectedRules,
      },
    });
  });

  it('leaves cleartext traffic to the build type', () => {
    assert.equal(
      application['android:usesCleartextTraffic'],
      '${usesCleartextTraffic}',
    );
  });

  it('takes the map key from the build', () => {
    assert.deepEqual(application['meta-data'], {
      'android:name': 'com.google.android.geo.API_KEY',
      'android:value': '${googleMapsApiKey}',
    });
  });
});

describe('iOS project', () => {
  const info = plist.parse(readText(IOS_SOURCES, 'Info.plist'));

  it('has well-formed resources', () => {
    for (const path of listFiles(
      IOS_SOURCES,
      /\.(plist|xcprivacy|storyboard)$/,
    )) {
      assert.doesNotThrow(() => readXml(path), path);
    }
    for (const path of listFiles(IOS_SOURCES, /\.json$/)) {
      assert.doesNotThrow(() => JSON.parse(readText(path)), path);
    }
  });

  it('requests only location while in use', () => {
    assert.deepEqual(
      Object.keys(info).filter(key => key.includes('UsageDescription')),
      ['NSLocationWhenInUseUsageDescription'],
    );
    assert.equal(info.UIBackgroundModes, undefined);
  });

  it('states the purpose of location access', () => {
    assert.match(info.NSLocationWhenInUseUsageDescription, /your route/);
  });

  it('has no App Transport Security exception', () => {
    assert.equal(info.NSAppTransportSecurity, undefined);
  });

  it('declares no tracking and no collected data', () => {
    const privacy = plist.parse(readText(IOS_SOURCES, 'PrivacyInfo.xcprivacy'));

    assert.equal(privacy.NSPrivacyTracking, false);
    assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
  });

  it('includes the database that JavaScript opens in the system backup', () => {
    const swiftSource = readText(IOS_SOURCES, 'StorageBackup.swift');
    const [, databaseName] = swiftSource.match(/databaseName = "(.+)"/);

    assert.match(
      readText('src/services/native/createNativeServices.ts'),
      new RegExp(`'${databaseName}'`),
    );
  });

  it('has an icon without an alpha channel', async () => {
    const path = 'Images.xcassets/AppIcon.appiconset/AppIcon.png';
    const {hasAlpha} = await sharp(join(IOS_SOURCES, path)).metadata();

    assert.equal(hasAlpha, false);
  });
});
