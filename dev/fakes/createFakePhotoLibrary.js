import { addDays, toLocalDate } from '../../src/domain/dates';
import { createFakePermission } from './createFakePermission';
import { drawSampleImage } from './drawSampleImage';

/** A library from which the user always picks a photo that was taken a week ago. */
export function createFakePhotoLibrary({ clock }) {
  return {
    ...createFakePermission(),
    pickPhoto: async () => ({
      uri: drawSampleImage('menstrual'),
      takenAt: addDays(toLocalDate(clock.getNow()), -7),
    }),
  };
}
