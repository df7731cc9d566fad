import type { Picture } from '../../pictures/picture.js';
import type { Username } from '../usernames.js';

/** A daily post made of any opening and any ending. Coprime lengths keep the pairs distinct. */
export interface HistorySeries {
  author: Username;
  openings: string[];
  endings: string[];
  /** Each is used once, at even intervals. */
  pictures: Picture[];
}
