import { FakeCameraPreview } from './FakeCameraPreview';
import { FakeDatePicker } from './FakeDatePicker';

/** The services that are components, kept apart so that store tests load no React Native. */
export const fakeComponents = { CameraPreview: FakeCameraPreview, DatePicker: FakeDatePicker };
