import { currentDatetimeString } from '@atproto/lex';
import type { Server } from '@atproto/xrpc-server';
import { app, com } from '@bsky/sdk/lexicons';

import { authenticateRequest } from '../auth/authenticate.js';
import type { NetworkState } from '../state/network-state.js';
import { buildCardFields } from '../views/card-views.js';
import { getViewContext } from '../views/view-context.js';
import { toJsonOutput } from '../xrpc.js';

const { labelerView, labelerViewDetailed } = app.bsky.labeler.defs;

export function registerLabelerMethods(server: Server, state: NetworkState): void {
  server.add(app.bsky.labeler.getServices, ({ req, params }) => {
    const context = getViewContext(state, req);
    const views = params.dids
      .flatMap((did) => state.records.findByKey('app.bsky.labeler.service', did, 'self') ?? [])
      .map((service) => {
        const fields = buildCardFields(context, service);
        if (!params.detailed) return labelerView.build(fields);
        return labelerViewDetailed.build({ ...fields, policies: service.value.policies });
      });
    return toJsonOutput({ views });
  });

  server.add(com.atproto.moderation.createReport, ({ req, input }) => {
    const { reasonType, reason, subject } = input.body;
    const report = {
      id: state.reports.length + 1,
      reasonType,
      reason,
      subject,
      reportedBy: authenticateRequest(state, req).account.did,
      createdAt: currentDatetimeString(),
    };
    state.reports.push(report);
    return toJsonOutput(report);
  });
}
