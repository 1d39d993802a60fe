import { GalleryScreen } from './GalleryScreen';
import { PhotoBackupScreen } from './PhotoBackupScreen';
import { PhotoCameraScreen } from './PhotoCameraScreen';
import { PhotoCompareScreen } from './PhotoCompareScreen';
import { PhotoDetailScreen } from './PhotoDetailScreen';
import { PhotoEditorScreen } from './PhotoEditorScreen';
import { PhotoRestoreScreen } from './PhotoRestoreScreen';
import { PhotoZoomScreen } from './PhotoZoomScreen';

export const galleryRoutes = [
  { name: 'Gallery', component: GalleryScreen },
  { name: 'PhotoCamera', component: PhotoCameraScreen, isModal: true },
  { name: 'PhotoEditor', component: PhotoEditorScreen, isModal: true },
  { name: 'PhotoDetail', component: PhotoDetailScreen },
  { name: 'PhotoZoom', component: PhotoZoomScreen, isModal: true },
  { name: 'PhotoCompare', component: PhotoCompareScreen, isModal: true },
  { name: 'PhotoBackup', component: PhotoBackupScreen },
  { name: 'PhotoRestore', component: PhotoRestoreScreen },
];
