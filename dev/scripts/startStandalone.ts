import path from 'node:path';
import { serveBrowserApp } from './serveBrowserApp';

serveBrowserApp({
  projectDirectory: path.resolve(__dirname, '../standalone'),
  // Another origin than that of `npm run dev`, so that the two share no browser storage.
  firstPort: 4400,
  instructions: 'It uses no server. Create any account; the failure switches are beside the phone.',
}).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
