import { consoleOutput } from './command-line';
import { runOperator } from './run-operator';

process.exitCode = await runOperator(process.argv.slice(2), process.env, consoleOutput);
