import path from 'node:path';
import { DEMO_LOGIN } from '../demo/demoLogin';
import { seedDemoAccount } from '../demo/seedDemoAccount';
import { startDevServer } from '../server/startDevServer';
import { serveBrowserApp } from './serveBrowserApp';

async function startDev(): Promise<void> {
  const server = await startDevServer();
  try {
    await seedDemoAccount(server.url);
    await serveBrowserApp({
      projectDirectory: path.resolve(__dirname, '..'),
      firstPort: 4300,
      apiUrl: server.url,
      instructions: `Demo login: ${DEMO_LOGIN.email}, password ${DEMO_LOGIN.password}`,
    });
  } finally {
    await server.close();
  }
}

startDev().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
