export function PhotoBackupRow() {
  return null;
}
