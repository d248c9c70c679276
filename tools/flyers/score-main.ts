import { consoleOutput } from '../operator/command-line';
import { runScore } from './run-score';

process.exitCode = await runScore(process.argv.slice(2), consoleOutput);
