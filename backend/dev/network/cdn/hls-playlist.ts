import { getBox, listBoxes } from './mp4-boxes.js';

// Byte offsets within version 0 box bodies, and tfhd flags, from ISO/IEC 14496-12.
const MDHD_TIMESCALE_OFFSET = 12;
const TRUN_SAMPLE_COUNT_OFFSET = 4;
const TFHD_OPTIONAL_FIELDS_OFFSET = 8;
const TFHD_HAS_BASE_DATA_OFFSET = 0x1;
const TFHD_HAS_SAMPLE_DESCRIPTION_INDEX = 0x2;

export function isFragmentedMp4(bytes: Buffer): boolean {
  return listBoxes(bytes, ['moof']).length > 0;
}

/** Returns the duration of a fragment's first track in timescale units, at a constant frame rate. */
function getFragmentDuration(fragment: Buffer): number {
  const header = getBox(fragment, ['traf', 'tfhd']).body;
  const flags = header.readUInt32BE(0);
  let sampleDurationOffset = TFHD_OPTIONAL_FIELDS_OFFSET;
  if (flags & TFHD_HAS_BASE_DATA_OFFSET) sampleDurationOffset += 8;
  if (flags & TFHD_HAS_SAMPLE_DESCRIPTION_INDEX) sampleDurationOffset += 4;

  const sampleCount = getBox(fragment, ['traf', 'trun']).body.readUInt32BE(
    TRUN_SAMPLE_COUNT_OFFSET,
  );
  return sampleCount * header.readUInt32BE(sampleDurationOffset);
}

function getDurationSeconds(bytes: Buffer): number {
  const mediaHeader = getBox(bytes, ['moov', 'trak', 'mdia', 'mdhd']).body;
  const duration = listBoxes(bytes, ['moof']).reduce(
    (total, { body }) => total + getFragmentDuration(body),
    0,
  );
  return duration / mediaHeader.readUInt32BE(MDHD_TIMESCALE_OFFSET);
}

/** Splits a fragmented MP4 into the two files that its playlist names. */
export function splitSegments(bytes: Buffer): { init: Buffer; media: Buffer } {
  const { offset } = getBox(bytes, ['moof']);
  return { init: bytes.subarray(0, offset), media: bytes.subarray(offset) };
}

export function buildHlsPlaylist(bytes: Buffer): string {
  const durationSeconds = getDurationSeconds(bytes);
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    `#EXT-X-TARGETDURATION:${Math.ceil(durationSeconds)}`,
    '#EXT-X-PLAYLIST-TYPE:VOD',
    '#EXT-X-MAP:URI="init.mp4"',
    `#EXTINF:${durationSeconds.toFixed(3)},`,
    'media.m4s',
    '#EXT-X-ENDLIST',
    '',
  ].join('\n');
}
