import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';

export const SERVER_DIRECTORY = 'server';
export const TOOL_DIRECTORY = '.venv/bin';

/**
 * Runs a program from the server's virtual environment and returns its output.
 * `command` is split at spaces. A failure ends this process with the same status.
 */
export function runServerTool(command, stdout = 'pipe') {
  if (!existsSync(`${SERVER_DIRECTORY}/${TOOL_DIRECTORY}/flask`)) {
    console.error(
      "The server's packages are missing. Run: poetry -P server install",
    );
    process.exit(1);
  }
  mkdirSync('out', { recursive: true });

  const [program, ...programArguments] = command.split(' ');
  const result = spawnSync(`${TOOL_DIRECTORY}/${program}`, programArguments, {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', stdout, 'inherit'],
  });
  if (result.status !== 0) {
    process.exit(result.status ?? 1);
  }
  return result.stdout;
}
