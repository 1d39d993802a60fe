import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

/** Starts the real server under gunicorn, on a free loopback port and with temporary storage. */
export async function startBackupServer() {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'phasewell-server-'));
  const options = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: `sqlite:///${path.join(dataDirectory, 'phasewell.sqlite3')}`,
      PHOTO_DIRECTORY: path.join(dataDirectory, 'photos'),
      MIN_FREE_DISK_BYTES: '0',
    },
  };
  execFileSync(PYTHON_PATH, ['-m', 'alembic', 'upgrade', 'head'], options);

  const gunicornArguments = ['-m', 'gunicorn', '--bind=127.0.0.1:0', '--workers=1'];
  const serverProcess = spawn(PYTHON_PATH, gunicornArguments, options);
  const exitPromise = once(serverProcess, 'exit');
  const baseUrl = await readListeningUrl(serverProcess);
  await fetch(`${baseUrl}/health`);

  return {
    baseUrl,
    async stop() {
      serverProcess.kill();
      await exitPromise;
      rmSync(dataDirectory, { recursive: true });
    },
  };
}

function readListeningUrl(serverProcess) {
  return new Promise((resolve, reject) => {
    let log = '';
    serverProcess.stderr.on('data', (chunk) => {
      log += chunk;
      const match = /Listening at: (\S+) /.exec(log);
      if (match) {
        resolve(match[1]);
      }
    });
    serverProcess.on('close', (code) => reject(new Error(`gunicorn exited with ${code}:\n${log}`)));
  });
}
