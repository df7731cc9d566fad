import testLogins from '../accounts.json' with { type: 'json' };
import { BLOCKS, FOLLOW_MINUTES_AGO, getFollows, MUTES } from './content/graph.js';
import { PROFILES } from './content/profiles.js';
import { getHandle, type Username, USERNAMES } from './content/usernames.js';
import { drawAvatar } from './pictures/avatar.js';
import type { SeedContext } from './seed-context.js';

/** The password of every account that accounts.json does not list. */
const DEFAULT_PASSWORD = 'seed-user-2345-demo';

export async function seedAccounts(context: SeedContext): Promise<void> {
  for (const username of USERNAMES) {
    const handle = getHandle(username);
    const did = await context.target.createAccount({
      handle,
      email: `${username}@dogear.test`,
      password: DEFAULT_PASSWORD,
      status: PROFILES[username].status,
      ...testLogins.find((login) => login.handle === handle),
    });
    context.didsByHandle.set(handle, did);
  }
}

export async function seedGraph(context: SeedContext): Promise<void> {
  for (const actor of USERNAMES) {
    for (const subject of getFollows(actor)) {
      await context.putRecord(
        actor,
        'app.bsky.graph.follow',
        { subject: context.getDid(subject) },
        { minutesAgo: FOLLOW_MINUTES_AGO[actor] },
      );
    }
    context.target.addFollowerCount(context.getDid(actor), PROFILES[actor].followerCount);
  }
  for (const { actor, subject } of BLOCKS) {
    await context.putRecord(actor, 'app.bsky.graph.block', { subject: context.getDid(subject) });
  }
  for (const { actor, subject } of MUTES) {
    context.target.muteActor(context.getDid(actor), context.getDid(subject));
  }
}

async function buildProfile(
  context: SeedContext,
  username: Username,
): Promise<Record<string, unknown>> {
  const { displayName, description, avatar, banner, pinnedPostKey } = PROFILES[username];
  return {
    displayName,
    description,
    avatar: avatar && (await context.uploadSvg(username, drawAvatar(username, avatar))),
    banner: banner && (await context.uploadPicture(username, banner)),
    pinnedPost: pinnedPostKey && context.getRef(pinnedPostKey),
  };
}

export async function seedProfiles(context: SeedContext): Promise<void> {
  const profiles = await Promise.all(
    USERNAMES.map(async (username) => ({
      username,
      fields: await buildProfile(context, username),
    })),
  );
  for (const { username, fields } of profiles) {
    await context.putRecord(username, 'app.bsky.actor.profile', fields, { rkey: 'self' });
  }
}
