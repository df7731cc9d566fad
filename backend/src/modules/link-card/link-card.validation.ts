import { isUriString } from '@atproto/lex';
import { z } from 'zod';

import { isHttpUrl } from '../rich-text/http-url.js';

const MAX_URL_LENGTH = 4000;

export const linkUrlSchema = z
  .string()
  .max(MAX_URL_LENGTH)
  .refine(isHttpUrl, 'Expected an HTTP(S) URL')
  .refine(isUriString, 'Expected a URL without whitespace');

export const linkCardQuerySchema = z.object({ url: linkUrlSchema });
