// Prepares the dev database, then runs the API, the worker with its scheduler, and Metro.
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import {
  runServerTool,
  SERVER_DIRECTORY,
  TOOL_DIRECTORY,
} from './lib/server.mjs';

const { values: options } = parseArgs({
  options: {
    'server-only': { type: 'boolean' },
    reset: { type: 'boolean' },
  },
});
const { API_HOST = 'localhost', API_PORT = '8000' } = process.env;
const { METRO_PORT = '8081' } = process.env;
const apiUrl = `http://localhost:${API_PORT}`;

runServerTool(
  `python -m dev.prepare${options.reset ? ' --reset' : ''}`,
  'inherit',
);

const commands = [
  {
    name: 'api',
    cwd: SERVER_DIRECTORY,
    command: `${TOOL_DIRECTORY}/flask --app dev.app run --reload --host ${API_HOST} --port ${API_PORT}`,
  },
  {
    name: 'worker',
    cwd: SERVER_DIRECTORY,
    command: `${TOOL_DIRECTORY}/celery --quiet --app dev.app:celery_app worker --concurrency 2 --beat --schedule ../out/celerybeat-${API_PORT}`,
  },
];
if (!options['server-only']) {
  commands.push({ name: 'metro', command: 'npm run --silent start' });
  const query = API_PORT === '8000' ? '' : `?api=${apiUrl}`;
  console.log(`\nPreview  http://localhost:${METRO_PORT}/dev/${query}`);
}
console.log(`API      ${apiUrl}/api/v1`);
console.log(`E-mails  ${apiUrl}/dev/outbox`);
runServerTool('python -m dev.logins', 'inherit');

concurrently(commands, {
  killOthersOn: ['failure', 'success'],
  prefixColors: ['blue', 'magenta', 'green'],
}).result.catch(() => {
  process.exitCode = 1;
});
