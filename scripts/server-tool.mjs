// Runs a program from the server's virtual environment, in the server's directory.
import { runServerTool } from './lib/server.mjs';

runServerTool(process.argv.slice(2).join(' '), 'inherit');
