import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { startServer } from '../../backend/src/httpServer.ts';
import { spawnExpo } from '../../dev/server/expo.ts';
import { previewPort } from './preview.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../dev/dist');

const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], { CI: '1' });
await once(expo, 'exit');
if (expo.exitCode !== 0) process.exit(1);

const app = express().use(express.static(OUTPUT_DIRECTORY));
app.use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }));
await startServer({ port: previewPort, host: '127.0.0.1' }, app);
