import { asUnknown$TypedObject } from '@atproto/lex';
import { chat, com } from '@bsky/sdk/lexicons';

import type { AccountContext } from '../../shared/context.js';
import type { Report } from './moderation.validation.js';

const { convoRef, messageRef } = chat.bsky.convo.defs;

const REASON_TYPES = {
  spam: 'com.atproto.moderation.defs#reasonSpam',
  harassment: 'com.atproto.moderation.defs#reasonRude',
  misleading: 'com.atproto.moderation.defs#reasonMisleading',
  sexual: 'com.atproto.moderation.defs#reasonSexual',
  violation: 'com.atproto.moderation.defs#reasonViolation',
  other: 'com.atproto.moderation.defs#reasonOther',
} as const;

type NetworkSubject = com.atproto.moderation.createReport.$InputBody['subject'];

function buildSubject(subject: Report['subject']): NetworkSubject {
  switch (subject.type) {
    case 'post':
      return com.atproto.repo.strongRef.$build({ uri: subject.uri, cid: subject.cid });
    case 'account':
      return com.atproto.admin.defs.repoRef.build({ did: subject.did });
    case 'conversation':
      return asUnknown$TypedObject(convoRef.build({ did: subject.did, convoId: subject.convoId }));
    case 'message': {
      const { did, convoId, messageId } = subject;
      return asUnknown$TypedObject(messageRef.build({ did, convoId, messageId }));
    }
  }
}

/** Sends the report to the network's default labeler. */
export async function createReport(account: AccountContext, report: Report): Promise<void> {
  await account.client.call(
    com.atproto.moderation.createReport,
    {
      subject: buildSubject(report.subject),
      reasonType: REASON_TYPES[report.reason],
      reason: report.details,
    },
    { service: `${account.app.config.network.labelerDid}#atproto_labeler` },
  );
}
