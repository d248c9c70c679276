import { consoleOutput } from '../operator/command-line';
import { runPreview } from './run-preview';

process.exitCode = await runPreview(process.argv.slice(2), consoleOutput);
