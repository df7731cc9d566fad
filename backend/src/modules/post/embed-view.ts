import { app } from '@bsky/sdk/lexicons';

export type EmbedView = NonNullable<app.bsky.feed.defs.PostView['embed']>;
export type EmbeddedRecordView = app.bsky.embed.record.View['record'];

interface EmbedViewParts {
  mediaView?: EmbedView;
  recordView?: EmbeddedRecordView;
}

/** Separates an embed into its media and its record. An unknown type counts as media. */
export function splitEmbedView(view: EmbedView | undefined): EmbedViewParts {
  if (!view) return {};
  if (app.bsky.embed.record.view.isTypeOf(view)) return { recordView: view.record };
  if (app.bsky.embed.recordWithMedia.view.isTypeOf(view)) {
    return { mediaView: view.media, recordView: view.record.record };
  }
  return { mediaView: view };
}
