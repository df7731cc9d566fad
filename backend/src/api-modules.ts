import { accountDataModule } from './modules/account-data/account-data.routes.js';
import { archiveModule } from './modules/archive/archive.routes.js';
import { backupModule } from './modules/backup/backup.routes.js';
import { bookmarkModule } from './modules/bookmark/bookmark.routes.js';
import { catchUpModule } from './modules/catch-up/catch-up.routes.js';
import { chatModule } from './modules/chat/chat.routes.js';
import { exploreModule } from './modules/explore/explore.routes.js';
import { feedModule } from './modules/feed/feed.routes.js';
import { healthModule } from './modules/health/health.routes.js';
import { linkModule } from './modules/link/link.routes.js';
import { linkCardModule } from './modules/link-card/link-card.routes.js';
import { mediaModule } from './modules/media/media.routes.js';
import { moderationModule } from './modules/moderation/moderation.routes.js';
import { notificationModule } from './modules/notification/notification.routes.js';
import { positionModule } from './modules/position/position.routes.js';
import { postModule } from './modules/post/post.routes.js';
import { profileModule } from './modules/profile/profile.routes.js';
import { publishModule } from './modules/publish/publish.routes.js';
import { pushModule } from './modules/push/push.routes.js';
import { relationshipModule } from './modules/relationship/relationship.routes.js';
import { savedFeedModule } from './modules/saved-feed/saved-feed.routes.js';
import { searchModule } from './modules/search/search.routes.js';
import { sessionModule } from './modules/session/session.routes.js';
import { threadModule } from './modules/thread/thread.routes.js';
import { pollerModule } from './poller/poller.module.js';
import type { ApiModule } from './shared/api-module.js';
import { socketModule } from './socket/socket.module.js';

/** Account data is deleted in this order. Sessions go first, so that nothing writes it back. */
export const apiModules: ApiModule[] = [
  healthModule,
  sessionModule,
  feedModule,
  positionModule,
  postModule,
  bookmarkModule,
  threadModule,
  savedFeedModule,
  catchUpModule,
  mediaModule,
  linkCardModule,
  publishModule,
  profileModule,
  relationshipModule,
  moderationModule,
  accountDataModule,
  backupModule,
  archiveModule,
  searchModule,
  exploreModule,
  linkModule,
  notificationModule,
  pushModule,
  chatModule,
  socketModule,
  pollerModule,
];
