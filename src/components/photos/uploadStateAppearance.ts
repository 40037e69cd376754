import type { UploadState } from '../../services/photos/uploadStates';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';

export const UPLOAD_STATE_APPEARANCE: Record<UploadState, { icon: IconName; tone: Tone }> = {
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  pending: { icon: 'time-outline', tone: 'warning' },
  uploading: { icon: 'cloud-upload-outline', tone: 'primary' },
  onOtherDevice: { icon: 'phone-portrait-outline', tone: 'neutral' },
  uploaded: { icon: 'cloud-done-outline', tone: 'accent' },
};
