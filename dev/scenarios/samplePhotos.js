export function buildSamplePhotos() {
  return {};
}
