const BOX_HEADER_BYTES = 8;

interface Mp4Box {
  /** The position of the box's header within its parent's body. */
  offset: number;
  body: Buffer;
}

/** Lists the ISO base media boxes at `path`, such as `['moof', 'traf']`. */
export function listBoxes(bytes: Buffer, [type, ...childPath]: string[]): Mp4Box[] {
  const boxes: Mp4Box[] = [];
  let offset = 0;
  while (offset + BOX_HEADER_BYTES <= bytes.length) {
    const size = bytes.readUInt32BE(offset);
    if (size < BOX_HEADER_BYTES) break;
    if (bytes.toString('latin1', offset + 4, offset + BOX_HEADER_BYTES) === type) {
      boxes.push({ offset, body: bytes.subarray(offset + BOX_HEADER_BYTES, offset + size) });
    }
    offset += size;
  }
  return childPath.length === 0 ? boxes : boxes.flatMap(({ body }) => listBoxes(body, childPath));
}

export function getBox(bytes: Buffer, path: string[]): Mp4Box {
  const [box] = listBoxes(bytes, path);
  if (!box) throw new Error(`MP4 has no ${path.join('/')} box`);
  return box;
}
