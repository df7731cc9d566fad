import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

const SECRET_BYTES = 32;

const devStateSchema = z.object({
  createdAt: z.coerce.date(),
  secrets: z.object({ TOKEN_SECRET: z.string(), ENCRYPTION_SECRET: z.string() }),
});

type DevState = z.infer<typeof devStateSchema>;

function generateSecret(): string {
  return randomBytes(SECRET_BYTES).toString('hex');
}

/** Reads the values that must survive a restart, generating them for a new `dataDirectory`. */
export async function loadDevState(dataDirectory: string): Promise<DevState> {
  const filePath = path.join(dataDirectory, 'dev-state.v1.json');
  if (existsSync(filePath))
    return devStateSchema.parse(JSON.parse(await readFile(filePath, 'utf8')));

  const state = {
    createdAt: new Date(),
    secrets: { TOKEN_SECRET: generateSecret(), ENCRYPTION_SECRET: generateSecret() },
  };
  await mkdir(dataDirectory, { recursive: true, mode: 0o700 });
  await writeFile(filePath, JSON.stringify(state), { mode: 0o600 });
  return state;
}
