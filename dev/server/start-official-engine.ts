import type * as ActualApi from '@actual-app/api';
import { fork } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stopProcess } from '../node/child-processes';
import { SERVER_PASSWORD } from './start-sync-server';

export interface OfficialEngine {
  /** The public API. Functions that take a callback cannot cross the process boundary. */
  api: typeof ActualApi;
  dataDirectory: string;
  /** Calls one of the internal handlers that the official screens use. */
  callHandler<Result>(name: string, args?: unknown): Promise<Result>;
  selectRows<Row>(sql: string, parameters?: unknown[]): Promise<Row[]>;
  stop(): Promise<void>;
}

interface WorkerReply {
  id: number;
  result?: unknown;
  error?: string;
}

/**
 * Starts `@actual-app/api` in its own process: it holds one budget for each process, and under NODE_ENV=test it
 * pretends to sync.
 */
export async function startOfficialEngine(serverUrl?: string): Promise<OfficialEngine> {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'official-engine-'));
  const child = fork(path.resolve('dev/server/official-engine-worker.cjs'), {
    env: { ...process.env, NODE_ENV: 'production' },
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const replyHandlers: ((reply: WorkerReply) => void)[] = [];
  child.on('message', (reply: WorkerReply) => replyHandlers[reply.id]?.(reply));

  function callWorker<Result>(method: string, ...args: unknown[]): Promise<Result> {
    return new Promise((resolve, reject) => {
      child.send({ id: replyHandlers.length, method, args }, (error) => error && reject(error));
      replyHandlers.push(({ result, error }) =>
        error === undefined ? resolve(result as Result) : reject(new Error(error)),
      );
    });
  }

  await callWorker('init', {
    dataDir: dataDirectory,
    verbose: false,
    ...(serverUrl && { serverURL: serverUrl, password: SERVER_PASSWORD }),
  });
  return {
    api: new Proxy({} as typeof ActualApi, {
      get:
        (_target, method: string) =>
        (...args: unknown[]) =>
          callWorker(method, ...args),
    }),
    dataDirectory,
    callHandler: (name, args) => callWorker('callHandler', name, args),
    selectRows: (sql, parameters = []) => callWorker('selectRows', sql, parameters),
    async stop() {
      await stopProcess(child);
      rmSync(dataDirectory, { recursive: true, force: true });
    },
  };
}
