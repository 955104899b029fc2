import { parseArgs } from 'node:util';
import { createPreviewServer } from './createPreviewServer';
import { STATIC_BUILD_DIRECTORY } from './paths';

const HOST = '127.0.0.1';

const { values } = parseArgs({
  options: {
    'api-url': { type: 'string', default: 'http://127.0.0.1:18080' },
    port: { type: 'string', default: '18081' },
  },
});

const server = createPreviewServer({
  apiUrl: values['api-url'],
  outputDirectory: STATIC_BUILD_DIRECTORY,
});

server.listen(Number(values.port), HOST, error => {
  if (error) throw error;
  console.log(`Static preview: http://${HOST}:${values.port}`);
});
