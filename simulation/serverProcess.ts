/** The real server, as a child process with a loopback port and a database of its own. */
import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const BIN_DIRECTORY = path.join(ROOT_DIRECTORY, 'server/.venv/bin');
const DROP_DATABASE_SCRIPT =
  'from dev.server import database; database.drop_database(database.get_database_url())';

function createDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  url.pathname = `finegram_simulation_${randomUUID().replaceAll('-', '')}`;
  return url.href;
}

export class ServerProcess {
  url = '';
  private child: ChildProcess | undefined;
  private readonly processOptions = {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, DATABASE_URL: createDatabaseUrl(), PYTHONUNBUFFERED: '1' },
  };

  /** Each start binds a free port, so `url` changes. The first start creates the database. */
  async start() {
    const child = spawn(
      path.join(BIN_DIRECTORY, 'python'),
      ['-m', 'simulation.serve', '--no-demo', '--port', '0'],
      { ...this.processOptions, stdio: ['ignore', 'pipe', 'inherit'] },
    );
    this.child = child;
    this.url = await new Promise((resolve, reject) => {
      child.stdout.on('data', (text) => {
        const match = /API listening on (\S+)/.exec(String(text));
        if (match) resolve(match[1]);
      });
      child.once('error', reject);
      child.once('exit', (code) => reject(new Error(`the server exited with code ${code}`)));
    });
  }

  async kill() {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
    this.child = undefined;
  }

  /** Returns the command's output, and rejects if its exit code is not 0. */
  async runCommand(program: string, ...commandArguments: string[]) {
    const file = path.join(BIN_DIRECTORY, program);
    const { stdout } = await promisify(execFile)(file, commandArguments, this.processOptions).catch(
      (error) => Promise.reject(new Error(`${error.message}\n${error.stdout}`)),
    );
    return stdout.trim();
  }

  async stopAndDropDatabase() {
    await this.kill();
    await this.runCommand('python', '-c', DROP_DATABASE_SCRIPT);
  }
}
