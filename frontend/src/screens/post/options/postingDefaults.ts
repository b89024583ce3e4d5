import { postingOptionsSchema, type PostingOptions } from '@meguri/domain/work';
import type { DeviceValue } from '../../../shared/hooks/useDeviceValue';

export const POSTING_DEFAULTS: DeviceValue<PostingOptions> = {
  name: 'postingDefaults',
  schema: postingOptionsSchema,
  initial: { allowDownload: false, usageScope: null, allowShare: true, pointPrice: 0 },
};
