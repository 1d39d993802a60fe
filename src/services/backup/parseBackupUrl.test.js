import { parseBackupUrl } from './parseBackupUrl';

describe('parseBackupUrl', () => {
  it.each(['https://backup.example', 'https://backup.example:8443/api'])('accepts %s', (value) => {
    expect(parseBackupUrl(value)).toBe(value);
  });

  it('removes a trailing slash', () => {
    expect(parseBackupUrl('https://backup.example/')).toBe('https://backup.example');
  });

  it.each([
    undefined,
    '',
    'backup.example',
    'http://backup.example',
    'https://',
    'https://user@backup.example',
    'https://backup.example/?region=eu',
    'https://backup.example ',
  ])('rejects %p', (value) => {
    expect(() => parseBackupUrl(value)).toThrow('EXPO_PUBLIC_BACKUP_URL must have the form');
  });
});
