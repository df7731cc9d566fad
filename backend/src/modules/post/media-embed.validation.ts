import { z } from 'zod';

const visualShape = {
  alt: z.string(),
  aspectRatio: z.number().optional().describe('Width divided by height'),
};

const postImageSchema = z
  .object({ thumbnailUrl: z.string(), fullsizeUrl: z.string(), ...visualShape })
  .meta({ id: 'PostImage' });

const imagesEmbedSchema = z
  .object({ type: z.literal('images'), images: z.array(postImageSchema) })
  .meta({ id: 'ImagesEmbed', description: 'An images embed or a gallery: 1 to 20 images' });

const videoEmbedSchema = z
  .object({
    type: z.literal('video'),
    videoUrl: z.string().describe('An HLS playlist, or an MP4 file for a GIF from a GIF service'),
    thumbnailUrl: z.string().optional(),
    isGif: z.boolean(),
    ...visualShape,
  })
  .meta({ id: 'VideoEmbed' });

export const linkEmbedSchema = z
  .object({
    type: z.literal('link'),
    uri: z.string(),
    title: z.string(),
    description: z.string(),
    thumbnailUrl: z.string().optional(),
  })
  .meta({ id: 'LinkEmbed' });

export const unknownEmbedSchema = z
  .object({ type: z.literal('unknown') })
  .meta({ id: 'UnknownEmbed' });

export const mediaEmbedSchema = z
  .union([imagesEmbedSchema, videoEmbedSchema, linkEmbedSchema, unknownEmbedSchema])
  .meta({ id: 'MediaEmbed' });

export type PostImage = z.infer<typeof postImageSchema>;
export type VideoEmbed = z.infer<typeof videoEmbedSchema>;
export type LinkEmbed = z.infer<typeof linkEmbedSchema>;
export type MediaEmbed = z.infer<typeof mediaEmbedSchema>;
