import { startEmptyBackend } from '@sparegryde/dev/stack/backend';
import { runWithLifecycle } from '@sparegryde/dev/stack/lifecycle';
import { getChromiumPath } from '@sparegryde/dev/stack/prerequisites';
import { execa } from 'execa';
import { startPreview } from './support/preview';

// Runs the tests that need the emulators. Arguments are passed to Vitest as file filters.
await runWithLifecycle(async (lifecycle) => {
  getChromiumPath();
  console.log('Starting the emulators and building the browser preview…');
  await startEmptyBackend(lifecycle);
  const previewUrl = await startPreview(lifecycle);

  const { exitCode } = await execa(
    'vitest',
    ['run', '--project=api', '--project=browser', ...process.argv.slice(2)],
    {
      env: { PREVIEW_URL: previewUrl },
      preferLocal: true,
      stdio: 'inherit',
      reject: false,
      cancelSignal: lifecycle.signal,
    },
  );
  process.exitCode = exitCode ?? 1;
});
