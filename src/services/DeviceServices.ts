import { createContext, use } from 'react';
import type { ComponentType } from 'react';

import type { BackendConnection } from '@/api/transport';
import type { RichTextInputProps } from '@/components/RichTextInput';

import type { CrashReporter } from './crashReporter';
import type { DraftFiles } from './draftFiles';
import type { FileSystem } from './fileSystem';
import type { IncomingShare } from './incomingShare';
import type { MediaPicker } from './mediaPicker';
import type { Purchases } from './purchases';
import type { PushService } from './push';
import type { ScreenReaderFocusViewProps } from './screenReaderFocus';
import type { SecureStorage } from './secureStorage';
import type { ShareService } from './share';
import type { Translator } from './translator';
import type { Uploader } from './uploader';
import type { ZipArchiver } from './zipArchiver';

/** Everything that an entry point hands to the app. */
export interface DeviceServices {
  backend: BackendConnection;
  secureStorage: SecureStorage;
  mediaPicker: MediaPicker;
  uploader: Uploader;
  draftFiles: DraftFiles;
  incomingShare: IncomingShare;
  share: ShareService;
  fileSystem: FileSystem;
  zipArchiver: ZipArchiver;
  push: PushService;
  purchases: Purchases;
  crashReporter: CrashReporter;
  translator: Translator;
  RichTextInput: ComponentType<RichTextInputProps>;
  ScreenReaderFocusView: ComponentType<ScreenReaderFocusViewProps>;
}

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
