import { Platform } from 'react-native';

import { RichTextInput } from '@/components/RichTextInput';
import type { DeviceServices } from '@/services/DeviceServices';
import { draftFiles } from '@/services/draftFiles';
import { fileSystem } from '@/services/fileSystem';
import { incomingShare } from '@/services/incomingShare';
import { mediaPicker } from '@/services/mediaPicker';
import { loadScreenReaderFocusView } from '@/services/screenReaderFocus';
import { secureStorage } from '@/services/secureStorage';
import { shareService } from '@/services/share';
import { uploader } from '@/services/uploader';
import { zipArchiver } from '@/services/zipArchiver';

import { browserDraftFiles } from './browserDraftFiles';
import { browserFileSystem } from './browserFileSystem';
import { browserMediaPicker } from './browserMediaPicker';
import { BrowserRichTextInput } from './BrowserRichTextInput';
import { BrowserScreenReaderFocusView } from './BrowserScreenReaderFocusView';
import { browserSecureStorage } from './browserSecureStorage';
import { browserShareService } from './browserShareService';
import { browserUploader } from './browserUploader';
import { browserZipArchiver } from './browserZipArchiver';
import { consoleCrashReporter } from './consoleCrashReporter';
import { createFakeIncomingShare } from './fakeIncomingShare';
import { fakePurchases } from './fakePurchases';
import { createFakePushService } from './fakePushService';
import { fakeTranslator } from './fakeTranslator';
import { getDevApiUrl } from './getDevApiUrl';

type PlatformServices = Omit<
  DeviceServices,
  'backend' | 'push' | 'purchases' | 'crashReporter' | 'translator'
>;

function createPhoneServices(): PlatformServices {
  return {
    secureStorage,
    mediaPicker,
    uploader,
    draftFiles,
    incomingShare,
    share: shareService,
    fileSystem,
    zipArchiver,
    RichTextInput,
    ScreenReaderFocusView: loadScreenReaderFocusView(),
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
    fileSystem: browserFileSystem,
    zipArchiver: browserZipArchiver,
    RichTextInput: BrowserRichTextInput,
    ScreenReaderFocusView: BrowserScreenReaderFocusView,
  };
}

export function createDevServices(): DeviceServices {
  return {
    ...(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices()),
    backend: { baseUrl: getDevApiUrl(), fetch },
    push: createFakePushService(),
    purchases: fakePurchases,
    crashReporter: consoleCrashReporter,
    translator: fakeTranslator,
  };
}
