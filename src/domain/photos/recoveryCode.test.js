import { parseRecoveryCode } from './recoveryCode';

describe('parseRecoveryCode', () => {
  it.each([
    ' 0123 4567 89AB CDEF\n0123 4567 89ab cdef ',
    '0123-4567-89ab-cdef–0123456789abcdef',
    'Ol23456789abcdefoI23456789abcdef',
  ])('accepts %j', (text) => {
    expect(parseRecoveryCode(text)).toBe('0123456789abcdef0123456789abcdef');
  });

  it.each(['', 'a'.repeat(31), 'a'.repeat(33), 'g'.repeat(32)])('rejects %j', (text) => {
    expect(parseRecoveryCode(text)).toBeNull();
  });
});
