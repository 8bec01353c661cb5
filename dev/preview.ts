/** `npm run preview`: a minified build of the preview, for browser tests and benchmarks. */
import { startPreviewServer } from './previewServer';

const port = Number(process.env.PORT ?? 4173);

void startPreviewServer('dev', port).then(() => {
  console.log(`Rainvane preview: http://127.0.0.1:${port}`);
});
