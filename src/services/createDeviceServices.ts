import { RichTextInput } from '@/components/RichTextInput';
import { getApiUrl } from '@/config/environment';

import type { DeviceServices } from './DeviceServices';
import { draftFiles } from './draftFiles';
import { incomingShare } from './incomingShare';
import { mediaPicker } from './mediaPicker';
import { pushService } from './push';
import { secureStorage } from './secureStorage';
import { shareService } from './share';
import { translator } from './translator';
import { uploader } from './uploader';

export function createDeviceServices(): DeviceServices {
  return {
    backend: { baseUrl: getApiUrl(), fetch },
    secureStorage,
    mediaPicker,
    uploader,
    draftFiles,
    incomingShare,
    share: shareService,
    push: pushService,
    translator,
    RichTextInput,
  };
}
