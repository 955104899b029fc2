import path from 'node:path';
import express, { type Express } from 'express';
import { PUBLIC_DIRECTORY, ROOT_DIRECTORY } from './paths';

const FONT_DIRECTORIES = [
  'node_modules/@expo-google-fonts',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
];

interface PreviewServerOptions {
  /** Base URL of the backend that the page connects to. */
  apiUrl: string;
  /** Holds the generated files that the page loads. */
  outputDirectory: string;
}

/** Serves the preview's page, fonts, settings and generated files. */
export function createPreviewServer({ apiUrl, outputDirectory }: PreviewServerOptions): Express {
  const server = express();
  server.get('/settings.json', (_request, response) => response.json({ apiUrl }));
  server.get(['/invite/:code', '/oauth'], (_request, response) =>
    response.sendFile('index.html', { root: PUBLIC_DIRECTORY }),
  );
  for (const directory of FONT_DIRECTORIES) {
    server.use('/fonts', express.static(path.join(ROOT_DIRECTORY, directory)));
  }
  server.use(express.static(PUBLIC_DIRECTORY), express.static(outputDirectory));
  return server;
}
