const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_ROOT = path.join(__dirname, '..');

let outputDirectory;

function readGeneratedFile(relativePath) {
  return fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

// Prebuild writes source files from the template in the expo package. It compiles nothing.
beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'phasewell-prebuild-'));
  for (const name of ['app.json', 'package.json']) {
    fs.copyFileSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name));
  }
  for (const name of ['assets', 'node_modules', 'plugins']) {
    fs.symlinkSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name));
  }
  const templatePath = path.join(PROJECT_ROOT, 'node_modules/expo/template.tgz');
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--template', templatePath],
    { cwd: outputDirectory, env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' }, stdio: 'pipe' },
  );
});

afterAll(() => {
  fs.rmSync(outputDirectory, { recursive: true });
});

describe('generated native projects', () => {
  it('exclude the iOS documents directory from backup during launch', () => {
    expect(readGeneratedFile('ios/Phasewell/AppDelegate.swift')).toMatch(
      /#endif\s+\/\/ @generated begin.*isExcludedFromBackup = true.*@generated end \S+\s+return super/s,
    );
  });

  it.each(['root', 'file', 'database', 'sharedpref'])(
    'exclude the Android domain %s from device transfer',
    (domain) => {
      const rules = readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml');

      expect(rules.split('<device-transfer>')[1]).toContain(
        `<exclude domain="${domain}" path="." />`,
      );
    },
  );

  it('disable the recents snapshot in MainActivity', () => {
    expect(readGeneratedFile('android/app/src/main/java/app/phasewell/MainActivity.kt')).toMatch(
      /ReactActivity\(\) \{\s+\/\/ @generated begin.*setRecentsScreenshotEnabled\(false\)/s,
    );
  });
});
