import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { startEmptyBackend } from '@sparegryde/dev/stack/backend';
import { runWithLifecycle } from '@sparegryde/dev/stack/lifecycle';
import { LANGUAGES, type Language } from '@sparegryde/domain/schemas/common';
import { REPOSITORY_ROOT } from '@sparegryde/tools/repository-root';
import { Option, program } from 'commander';
import type { Browser } from 'playwright-core';
import { launchBrowser, openApp } from '../support/browser';
import { startPreview } from '../support/preview';
import { startTestBackend } from '../support/test-backend';
import { captureVariants } from './capture-variants';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(import.meta.dirname, 'scenarios');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');

const options = program
  .name('npm run screenshots --')
  .description('Saves every screen and state in screenshots/.')
  .argument('[pattern]', 'run only scenarios whose "file/export" name matches this expression')
  .addOption(new Option('--language <language>', 'run one language').choices(LANGUAGES))
  .option('--scale <factor>', 'pixels per point', Number, 1)
  .option('--attach', 'use the emulators and preview of a running `npm run dev`', false)
  .parse()
  .opts<{ language?: Language; scale: number; attach: boolean }>();

async function loadScenarios(): Promise<[string, Scenario][]> {
  const scenarios: [string, Scenario][] = [];
  for (const fileName of await readdir(SCENARIO_DIRECTORY)) {
    const exports = (await import(path.join(SCENARIO_DIRECTORY, fileName))) as Record<
      string,
      Scenario
    >;
    for (const [exportName, scenario] of Object.entries(exports)) {
      scenarios.push([`${path.parse(fileName).name}/${exportName}`, scenario]);
    }
  }
  const pattern = new RegExp(program.args[0] ?? '');
  return scenarios.filter(([name]) => pattern.test(name));
}

async function runScenario(
  browser: Browser,
  scenario: Scenario,
  language: Language,
  previewUrl: string | undefined,
): Promise<void> {
  const backend = await startTestBackend();
  try {
    await scenario({
      backend,
      language,
      localize: (text) => text[language],
      openApp: (email) =>
        openApp(browser, {
          backend,
          email,
          language,
          previewUrl,
          deviceScaleFactor: options.scale,
        }),
      capture: (page, screenName) =>
        captureVariants(page, OUTPUT_DIRECTORY, `${screenName}.${language}`),
    });
  } catch (error) {
    const failurePath = path.join(OUTPUT_DIRECTORY, `failure-${scenario.name}.png`);
    await browser.contexts().at(-1)?.pages()[0]?.screenshot({ path: failurePath });
    console.error(error, `\nThe screen at the time of the failure: ${failurePath}`);
    process.exitCode = 1;
  } finally {
    await Promise.all(browser.contexts().map((context) => context.close()));
    await backend.stop();
  }
}

await runWithLifecycle(async (lifecycle) => {
  const scenarios = await loadScenarios();
  const browser = await launchBrowser();
  lifecycle.onStop(() => browser.close());

  let previewUrl: string | undefined;
  if (!options.attach) {
    console.log('Starting the emulators and building the browser preview…');
    await startEmptyBackend(lifecycle);
    previewUrl = await startPreview(lifecycle);
  }

  for (const [name, scenario] of scenarios) {
    for (const language of options.language ? [options.language] : LANGUAGES) {
      lifecycle.signal.throwIfAborted();
      console.log(`${name} (${language})`);
      await runScenario(browser, scenario, language, previewUrl);
    }
  }
});
