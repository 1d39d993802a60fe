export function createPhotoActions() {
  return {};
}
