import { consoleOutput } from './command-line';
import { runParse } from './run-parse';

process.exitCode = await runParse(process.argv.slice(2), consoleOutput);
