import { BEST_SPEED, unzip, zip } from 'react-native-zip-archive';

export interface ZipArchiver {
  zipDirectory(directoryUri: string, zipUri: string, signal: AbortSignal): Promise<void>;
  extractZip(zipUri: string, directoryUri: string, signal: AbortSignal): Promise<void>;
}

// The library removes the scheme of a file URI, but does not decode its path.
export const zipArchiver: ZipArchiver = {
  zipDirectory: async (directoryUri, zipUri, signal) => {
    await zip(decodeURI(directoryUri), decodeURI(zipUri), { compressionLevel: BEST_SPEED, signal });
  },
  extractZip: async (zipUri, directoryUri, signal) => {
    await unzip(decodeURI(zipUri), decodeURI(directoryUri), { signal });
  },
};
