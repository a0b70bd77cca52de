import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { expect } from '@playwright/test';
import { METRO_URL, serverEnvironment } from './environment';

const START_TIMEOUT_MS = 120_000;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A second API process over the tests' database and Redis, which a test can kill alone. */
export class RestartableServer {
  private child: ChildProcess | undefined;

  private constructor(private readonly port: number) {}

  static async create() {
    return new RestartableServer(await findFreePort());
  }

  get apiUrl() {
    return `http://localhost:${this.port}`;
  }

  get previewUrl() {
    return `${METRO_URL}/dev/?api=${this.apiUrl}`;
  }

  async start() {
    const port = String(this.port);
    this.child = spawn(
      '.venv/bin/flask',
      ['--app', 'dev.app', 'run', '--host', 'localhost', '--port', port],
      {
        cwd: 'server',
        env: { ...process.env, ...serverEnvironment, API_PORT: port },
        stdio: 'ignore',
      },
    );
    await expect(async () => {
      expect((await fetch(`${this.apiUrl}/api/v1/health`)).ok).toBe(true);
    }).toPass({ timeout: START_TIMEOUT_MS });
  }

  /** Ends the process as a crash would, with no chance to answer what is in flight. */
  async kill() {
    if (this.child?.kill('SIGKILL')) {
      await once(this.child, 'exit');
    }
    this.child = undefined;
  }
}
