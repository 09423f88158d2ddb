// Builds the production browser app into $WEB_DIR (dist/web) and serves it at $PORT (8081).
// --build-only and --serve-only do one half.
import { runNode } from './lib/project.mjs';
import { buildWebApp, serveWebApp } from './lib/webApp.mjs';

const port = Number(process.env.PORT || 8081);

function fail(message) {
  console.error(message);
  process.exit(1);
}

if (!Number.isInteger(port) || port < 0 || port > 65535) fail(`PORT must be a port number, not "${process.env.PORT}".`);

if (!process.argv.includes('--serve-only')) {
  runNode('scripts/ensure-installed.mjs');
  buildWebApp();
}

if (!process.argv.includes('--build-only')) {
  const { url } = await serveWebApp({ port }).catch((error) =>
    fail(error.code === 'EADDRINUSE' ? `Port ${port} is in use. Set PORT to another.` : error.message),
  );
  console.log(`\nBlog Publishing Editor is running at ${url}`);
}
