// Plain JavaScript, so that it runs on the old versions of Node that it reports.
import { readFileSync } from 'node:fs';

const manifest = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));
const minVersion = manifest.engines.node.replace('>=', '');
const version = process.versions.node;

if (version.localeCompare(minVersion, 'en', { numeric: true }) < 0) {
  console.error(`Missing: Node ${minVersion} or newer (found ${version}).`);
  process.exit(1);
}
