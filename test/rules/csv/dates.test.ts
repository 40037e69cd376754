import { previewCsv } from './previewCsv';

function previewDates(cells: string[], options = {}) {
  return previewCsv(['Title;Due', ...cells.map((cell) => `Vidange;${cell}`)].join('\n'), options);
}

test.each([
  '2025-02-16',
  '2025/2/16',
  '20250216',
  '2025年2月16日',
  '2025-02-16T23:30:00-08:00',
  '16.02.2025',
  '16/02/2025 14:30',
  '2/16/2025 2:30 PM',
  '2/16/25',
  '16 Feb 2025',
  '16-FEB-25',
  'Sunday, February 16th, 2025',
  '45704',
])('reads %s without asking', async (cell) => {
  expect(await previewDates([cell])).toMatchObject({ tasks: [{ dueDate: '2025-02-16' }], canImport: true });
});

test.each(['2025-02-30', '31/31/2025', 'next week', 'Feb 2025', '6/2'])('reports %s', async (cell) => {
  expect((await previewDates([cell])).problems).toEqual([{ rowNumber: 2, kind: 'dueDate', cell }]);
});

test('asks which order 06/02/2025 is in', async () => {
  expect(await previewDates(['06/02/2025'])).toMatchObject({
    tasks: [{ title: 'Vidange' }],
    dateAmbiguity: { cell: '06/02/2025', orders: ['dmy', 'mdy'] },
    canImport: false,
  });
});

test.each([
  ['dmy', '2025-02-06'],
  ['mdy', '2025-06-02'],
])('reads 06/02/2025 in the chosen order %s', async (dateOrder, dueDate) => {
  expect(await previewDates(['06/02/2025'], { dateOrder })).toMatchObject({
    tasks: [{ dueDate }],
    canImport: true,
  });
});

test('takes the order from a row that allows only one', async () => {
  const { tasks } = await previewDates(['06/02/2025', '25/02/2025']);
  expect(tasks).toMatchObject([{ dueDate: '2025-02-06' }, { dueDate: '2025-02-25' }]);
});

test('asks whether a two-digit year comes first or last', async () => {
  expect((await previewDates(['25-02-06'])).dateAmbiguity?.orders).toEqual(['dmy', 'ymd']);
});

test('reports the rows that contradict the chosen order', async () => {
  const { problems } = await previewDates(['25/02/2025', '02/25/2025'], { dateOrder: 'dmy' });
  expect(problems).toMatchObject([{ rowNumber: 3, kind: 'dueDate' }]);
});
