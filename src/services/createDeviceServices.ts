import { RichTextInput } from '@/components/RichTextInput';
import { getApiUrl } from '@/config/environment';

import { startCrashReporter } from './crashReporter';
import type { DeviceServices } from './DeviceServices';
import { draftFiles } from './draftFiles';
import { fileSystem } from './fileSystem';
import { incomingShare } from './incomingShare';
import { mediaPicker } from './mediaPicker';
import { purchases } from './purchases';
import { pushService } from './push';
import { loadScreenReaderFocusView } from './screenReaderFocus';
import { secureStorage } from './secureStorage';
import { shareService } from './share';
import { translator } from './translator';
import { uploader } from './uploader';
import { zipArchiver } from './zipArchiver';

export function createDeviceServices(): DeviceServices {
  const crashReporter = startCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY);

  return {
    backend: { baseUrl: getApiUrl(), fetch },
    secureStorage,
    mediaPicker,
    uploader,
    draftFiles,
    incomingShare,
    share: shareService,
    fileSystem,
    zipArchiver,
    push: pushService,
    purchases,
    crashReporter,
    translator,
    RichTextInput,
    ScreenReaderFocusView: loadScreenReaderFocusView(),
  };
}
