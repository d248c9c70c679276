import path from 'node:path';
import { startLocalServer } from '@sparegryde/dev/local-server';
import { DATA_ROOT } from '@sparegryde/dev/stack/backend';
import { exportPreview } from '@sparegryde/dev/stack/expo';
import type { Lifecycle } from '@sparegryde/dev/stack/lifecycle';
import express from 'express';

/** Builds the browser preview, serves it on loopback and returns its address. */
export async function startPreview({ signal, onStop }: Lifecycle): Promise<string> {
  const outputDirectory = path.join(DATA_ROOT, 'preview');
  await exportPreview(outputDirectory, signal);
  const server = await startLocalServer(express().use(express.static(outputDirectory)));
  onStop(server.stop);
  return server.url;
}
