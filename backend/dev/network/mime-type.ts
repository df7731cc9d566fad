import { fileTypeFromBuffer } from 'file-type';

export async function detectMimeType(
  bytes: Uint8Array,
  fallback = 'application/octet-stream',
): Promise<string> {
  return (await fileTypeFromBuffer(bytes))?.mime ?? fallback;
}
