import { createHash } from 'node:crypto';

import { Secp256k1Keypair } from '@atproto/crypto';
import type { LexMap } from '@atproto/lex';
import { InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { com } from '@bsky/sdk/lexicons';
import { Router } from 'express';

import { injectFaults } from '../faults/inject-faults.js';
import type { Account } from '../state/account-store.js';
import type { NetworkState } from '../state/network-state.js';
import { toJsonOutput } from '../xrpc.js';

export function deriveSigningKey(did: string): Promise<Secp256k1Keypair> {
  return Secp256k1Keypair.import(createHash('sha256').update(did).digest());
}

export async function buildDidDocument({ did, handle }: Account, pdsUrl: string): Promise<LexMap> {
  const signingKey = await deriveSigningKey(did);
  return {
    '@context': ['https://www.w3.org/ns/did/v1', 'https://w3id.org/security/multikey/v1'],
    id: did,
    alsoKnownAs: [`at://${handle}`],
    verificationMethod: [
      {
        id: `${did}#atproto`,
        type: 'Multikey',
        controller: did,
        publicKeyMultibase: signingKey.did().replace('did:key:', ''),
      },
    ],
    service: [{ id: '#atproto_pds', type: 'AtprotoPersonalDataServer', serviceEndpoint: pdsUrl }],
  };
}

export function createPlcRouter(state: NetworkState): Router {
  return Router().get('/:did', async (request, response) => {
    const { did } = request.params;
    await injectFaults(state.faults, { method: 'plc.resolveDid', did }, response);

    const account = state.accounts.find(did);
    if (account?.did === did) response.json(await buildDidDocument(account, state.url));
    else response.status(404).json({ message: `DID not registered: ${did}` });
  });
}

export function registerIdentityMethods(server: Server, state: NetworkState): void {
  server.add(com.atproto.identity.resolveHandle, ({ params }) => {
    const account = state.accounts.find(params.handle);
    if (!account) throw new InvalidRequestError('Unable to resolve handle');
    return toJsonOutput({ did: account.did });
  });
}
