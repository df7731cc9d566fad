import type { ApiClient } from './api-client.js';
import { callChatEndpoints, callGroupEndpoints, emitSocketEvents } from './chat-calls.js';
import { callBacklogEndpoints, callReadEndpoints } from './read-calls.js';
import { callArchiveEndpoints, callBackupEndpoints, callDeviceEndpoints } from './storage-calls.js';
import type { Workload } from './workload.js';
import { callModerationEndpoints, callPostEndpoints, callSettingEndpoints } from './write-calls.js';

/**
 * Calls each route and socket event with valid input. It can be repeated for one workload. The
 * benchmark times these calls, and the fault tests repeat them while the network fails.
 */
export async function callEveryEndpoint(client: ApiClient, workload: Workload): Promise<void> {
  const { refreshJwt } = await client.signIn(workload.handle);
  await client.call('POST /session/refresh', { body: { refreshJwt } });
  await client.call('DELETE /session');
  await client.signIn(workload.handle);

  await callReadEndpoints(client, workload);
  await callBacklogEndpoints(client, workload);
  await callPostEndpoints(client, workload);
  await callModerationEndpoints(client, workload);
  await callSettingEndpoints(client, workload);
  await callChatEndpoints(client, workload);
  await callGroupEndpoints(client, workload);
  await emitSocketEvents(client, workload);
  await callDeviceEndpoints(client, workload);
  await callArchiveEndpoints(client, workload);
  await callBackupEndpoints(client);

  await client.call('DELETE /account-data');
}
