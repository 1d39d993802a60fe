export async function openBackupScreen(app) {
  await app.pressButton('Account');
  await app.pressButton(/^Backup details/);
}

export async function turnOnBackup(app) {
  await app.pressControl('switch', /^Photo backup/);
  await app.pressButton('Turn on backup');
}

export async function readRecoveryCode(app) {
  await app.pressButton('Show code');
  return app.getText(/^([0-9A-F]{4}\s*){8}$/).innerText();
}

export async function submitRecoveryCode(app, code) {
  await app.fillField('Recovery code', code);
  await app.pressButton('Restore');
}

export async function takePhoto(app) {
  await app.pressButtons('Add photo', /^Camera/, 'Take photo', 'Use', 'Save');
}
