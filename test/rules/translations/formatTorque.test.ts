import { i18n } from '../../../src/i18n';
import { formatTorque } from '../../../src/i18n/formatPart';

test("a torque has the language's decimal separator", () => {
  expect(formatTorque(i18n.getFixedT('de'), { value: 2.5, unit: 'Nm' })).toMatch(/^2,5\sN·m$/);
});
