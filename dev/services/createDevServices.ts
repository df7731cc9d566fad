import { Platform } from 'react-native';

import { RichTextInput } from '@/components/RichTextInput';
import type { DeviceServices } from '@/services/DeviceServices';
import { draftFiles } from '@/services/draftFiles';
import { incomingShare } from '@/services/incomingShare';
import { mediaPicker } from '@/services/mediaPicker';
import { secureStorage } from '@/services/secureStorage';
import { shareService } from '@/services/share';
import { uploader } from '@/services/uploader';

import { browserDraftFiles } from './browserDraftFiles';
import { browserMediaPicker } from './browserMediaPicker';
import { BrowserRichTextInput } from './BrowserRichTextInput';
import { browserSecureStorage } from './browserSecureStorage';
import { browserShareService } from './browserShareService';
import { browserUploader } from './browserUploader';
import { createFakeIncomingShare } from './fakeIncomingShare';
import { createFakePushService } from './fakePushService';
import { fakeTranslator } from './fakeTranslator';
import { getDevApiUrl } from './getDevApiUrl';

type PlatformServices = Omit<DeviceServices, 'backend' | 'push' | 'translator'>;

function createPhoneServices(): PlatformServices {
  return {
    secureStorage,
    mediaPicker,
    uploader,
    draftFiles,
    incomingShare,
    share: shareService,
    RichTextInput,
  };
}

function createBrowserServices(): PlatformServices {
  return {
    secureStorage: browserSecureStorage,
    mediaPicker: browserMediaPicker,
    uploader: browserUploader,
    draftFiles: browserDraftFiles,
    incomingShare: createFakeIncomingShare(),
    share: browserShareService,
    RichTextInput: BrowserRichTextInput,
  };
}

export function createDevServices(): DeviceServices {
  return {
    ...(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices()),
    backend: { baseUrl: getDevApiUrl(), fetch },
    push: createFakePushService(),
    translator: fakeTranslator,
  };
}
