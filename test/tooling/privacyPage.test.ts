import { readFileSync } from 'node:fs';
import path from 'node:path';
import privacy from '../../src/i18n/locales/en/privacy.json';

test('PRIVACY.md has the text of the privacy page', () => {
  const topics = Object.values(privacy.topics).flatMap(({ title, text }) => [`## ${title}`, text]);
  const expected = [`# ${privacy.title}`, privacy.summary, ...topics].join('\n\n');
  expect(readFileSync(path.join(__dirname, '../../PRIVACY.md'), 'utf8').trim()).toBe(expected);
});
