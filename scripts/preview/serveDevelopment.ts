import { createConnectMiddleware, loadConfig } from 'metro';
import { createPreviewServer } from './createPreviewServer';
import { METRO_CONFIG_PATH, WATCHED_STYLES_DIRECTORY } from './paths';

const API_URL = 'http://127.0.0.1:8080';
const HOST = '127.0.0.1';
const PORT = 8082;

async function serveDevelopment(): Promise<void> {
  const metro = await createConnectMiddleware(await loadConfig({ config: METRO_CONFIG_PATH }));
  createPreviewServer({ apiUrl: API_URL, outputDirectory: WATCHED_STYLES_DIRECTORY })
    .use(metro.middleware)
    .listen(PORT, HOST, error => {
      if (error) throw error;
      console.log(`Browser preview: http://${HOST}:${PORT}`);
    });
}

void serveDevelopment();
