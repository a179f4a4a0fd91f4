import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { REPOSITORY_DIRECTORY, runExpoCli } from '@dev/expo-cli';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/dist');

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

/** Exports the development entry point for the browser into dev/dist. */
export async function exportWebBuild(): Promise<void> {
  await runExpoCli(['export', '--platform', 'web', '--no-minify', '--output-dir', 'dist', 'dev']);
}

/** A path without a file is a route of the single-page app. */
function resolveFilePath(requestUrl: string): string {
  const { pathname } = new URL(requestUrl, 'http://localhost');
  const filePath = path.join(OUTPUT_DIRECTORY, pathname);
  return statSync(filePath, { throwIfNoEntry: false })?.isFile()
    ? filePath
    : path.join(OUTPUT_DIRECTORY, 'index.html');
}

/** Serves dev/dist on a free loopback port. */
export async function serveWebBuild(): Promise<{ origin: string; close: () => void }> {
  if (!statSync(path.join(OUTPUT_DIRECTORY, 'index.html'), { throwIfNoEntry: false })) {
    throw new Error(`${OUTPUT_DIRECTORY} holds no web build; export it first.`);
  }
  const server = createServer((request, response) => {
    const filePath = resolveFilePath(request.url ?? '/');
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    createReadStream(filePath).pipe(response.setHeader('Content-Type', contentType));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
