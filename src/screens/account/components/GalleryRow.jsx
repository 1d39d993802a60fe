export function GalleryRow() {
  return null;
}
