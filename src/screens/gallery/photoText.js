import { getSpokenPhaseName } from '../../constants/phases';
import { formatFullDate } from '../../domain/dateFormats';

export const UPLOAD_STATE_STYLES = {
  none: { label: 'Not backed up', icon: 'cloud-offline', color: 'muted' },
  pending: { label: 'Pending', icon: 'time-outline', color: 'primary' },
  uploaded: { label: 'Backed up', icon: 'cloud-done', color: 'success' },
  failed: { label: 'Failed', icon: 'alert-circle', color: 'danger' },
};

/** "9 Jan 2027, Front, Follicular", for a screen reader. */
export function describePhoto({ takenAt, album, phase }) {
  return [formatFullDate(takenAt), album, phase && getSpokenPhaseName(phase)]
    .filter(Boolean)
    .join(', ');
}

/** Lets a screen reader tell the album "Back" from the Back button. */
export function describeAlbum(album) {
  return `${album} album`;
}
