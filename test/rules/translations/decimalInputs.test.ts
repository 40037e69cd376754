import { applyLanguage } from '../../../src/i18n/languages';
import { toDraftPart } from '../../../src/services/parts/draftParts';
import { getTaskEditorInput } from '../../../src/services/repeats/repeatForm';
import { EVERY_250_HOURS } from '../../support/sampleRepeats';

beforeEach(() => applyLanguage('de'));
afterEach(() => applyLanguage('en'));

test.each([
  [24.5, '24,5'],
  [1250, '1250'],
  [1.125, '1,1250'],
])('a torque of %d is edited as "%s" in German', (value, expected) => {
  const part = toDraftPart({ id: 'part', name: 'Bolt', count: 1, torque: { value, unit: 'Nm' } });
  expect(part.torque).toBe(expected);
});

test('a due reading is edited with a decimal comma in German', () => {
  const { repeat } = getTaskEditorInput({ repeat: EVERY_250_HOURS, dueMeter: 1250.5 });
  expect(repeat.dueMeter).toBe('1250,5');
});
