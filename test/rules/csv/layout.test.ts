import { previewCsv } from './previewCsv';

const CLEAN_FILE = 'Title,Notes,Due date\nDrain oil,"Warm it, first",2027-02-06\nFit seal,,2027-03-01\n';
const CLEAN_TASKS = [
  { title: 'Drain oil', notes: 'Warm it, first', dueDate: '2027-02-06' },
  { title: 'Fit seal', notes: '', dueDate: '2027-03-01' },
];

const replaceDelimiter = (delimiter) => CLEAN_FILE.replace(/,(?! )/g, delimiter);

test.each([
  ['no peculiarity', CLEAN_FILE],
  ['semicolons', replaceDelimiter(';')],
  ['tabs', replaceDelimiter('\t')],
  ['pipes', replaceDelimiter('|')],
  ['a separator hint', `sep=;\n${replaceDelimiter(';')}`],
  ['CR line ends', CLEAN_FILE.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN_FILE.replace('\n', '\r\n')],
  ['an upper-case header', CLEAN_FILE.replace('Title,Notes,Due date', 'TITLE,NOTES,DUE_DATE')],
  ['empty rows', `\n${CLEAN_FILE.replaceAll('\n', '\n\n,,\n')}`],
  ['a title above the header', `Pump jobs, spring\n\n${replaceDelimiter(';')}`],
  ['a title that looks like a column name', `Tasks,,\n${CLEAN_FILE}`],
  ['a code fence', `\`\`\`csv\n${CLEAN_FILE}\`\`\``],
  ['a repeated header', CLEAN_FILE.replace('Fit', 'Title,Notes,Due date\nFit')],
])('reads a file with %s', async (_, content) => {
  expect(await previewCsv(content)).toMatchObject({ tasks: CLEAN_TASKS, canImport: true });
});

test('reads a byte-order mark, CRLF and a quoted two-line note as one row', async () => {
  const { tasks } = await previewCsv('\ufeffTitle,Notes\r\nDrain oil,"Warm it\nfirst"\r\n');
  expect(tasks).toMatchObject([{ title: 'Drain oil', notes: 'Warm it\nfirst' }]);
});

test('keeps the commas of a file with one column', async () => {
  const { tasks } = await previewCsv('Task\nDrain, flush, refill\nFit seal\n');
  expect(tasks).toMatchObject([{ title: 'Drain, flush, refill' }, { title: 'Fit seal' }]);
});

test('reads Atlas CMMS work orders', async () => {
  const { tasks } = await previewCsv(
    [
      'ID,Title,Status,Priority,Description,Due Date,Estimated Duration,Created At',
      '1,Grease spindle,Open,None,Two shots,2024-03-02 01:33:49.802,0.5,2024-02-01 09:00:00.0',
      '2,Align belt,In Progress,Low,,2024-03-04 23:59:00.0,1.0,2024-02-01 09:00:00.0',
      '3,Swap filter,On Hold,Medium,,,0.0,2024-02-01 09:00:00.0',
      '4,Test brake,Complete,High,,,0.0,2024-02-01 09:00:00.0',
    ].join('\r\n'),
  );
  expect(tasks).toMatchObject([
    { title: 'Grease spindle', status: 'todo', priority: 'low', notes: 'Two shots', dueDate: '2024-03-02' },
    { title: 'Align belt', status: 'in_progress', priority: 'low', dueDate: '2024-03-04' },
    { title: 'Swap filter', status: 'blocked', priority: 'medium', dueDate: null },
    { title: 'Test brake', status: 'done', priority: 'high' },
  ]);
});

test('reads LubeLogger plans', async () => {
  const { tasks } = await previewCsv(
    [
      'DateCreated,Description,Notes,Type,Priority,Progress,Cost',
      '1/2/2025,Timing belt,With the water pump,ServiceRecord,Critical,Backlog,$420.00',
      '1/2/2025,Rear shocks,,RepairRecord,Normal,InProgress,$180.00',
      '1/2/2025,Fog lamps,,UpgradeRecord,Low,Testing,$60.00',
      '1/2/2025,Wipers,,ServiceRecord,Low,Done,$20.00',
    ].join('\r\n'),
  );
  expect(tasks).toMatchObject([
    {
      title: 'Timing belt',
      notes: 'With the water pump',
      priority: 'critical',
      status: 'todo',
      dueDate: null,
    },
    { title: 'Rear shocks', priority: 'medium', status: 'in_progress' },
    { title: 'Fog lamps', priority: 'low', status: 'in_progress' },
    { title: 'Wipers', priority: 'low', status: 'done' },
  ]);
});

test.each(['40', '40 %', '40,00%', '39.6', '4.0E+01', '４０'])('reads the progress %s', async (cell) => {
  expect((await previewCsv(`Title;Progress\nDrain oil;${cell}`)).tasks).toMatchObject([{ progress: 40 }]);
});

describe('a header that is not recognised', () => {
  const CONTENT = 'Wer;Was\nAnna;Öl wechseln\n';

  test('blocks the import', async () => {
    expect(await previewCsv(CONTENT)).toMatchObject({ tasks: [], canImport: false });
  });

  test('is read once the user has chosen the title column', async () => {
    const { tasks } = await previewCsv(CONTENT, { columns: { title: 1 } });
    expect(tasks).toMatchObject([{ title: 'Öl wechseln' }]);
  });

  test('is a task if the user says that the file has no header', async () => {
    const { tasks } = await previewCsv(CONTENT, { columns: { title: 1 }, hasHeader: false });
    expect(tasks).toMatchObject([{ title: 'Was' }, { title: 'Öl wechseln' }]);
  });
});

test('lists each problem under the row number that a spreadsheet shows', async () => {
  const rows = ['A,Maybe,0.5', '', ',Done,', `${'x'.repeat(121)},,`, 'B,Done,50%,spare', '"Two\nlines",,101'];
  expect(await previewCsv(['Title,Status,Progress', ...rows].join('\n'))).toMatchObject({
    canImport: false,
    problems: [
      { rowNumber: 2, kind: 'status', cell: 'Maybe' },
      { rowNumber: 2, kind: 'progress', cell: '0.5' },
      { rowNumber: 4, kind: 'missingTitle' },
      { rowNumber: 5, kind: 'title' },
      { rowNumber: 6, kind: 'extraCells', cell: 'spare' },
      { rowNumber: 7, kind: 'progress', cell: '101' },
    ],
  });
});

test.each([
  ['Windows-1252', Buffer.from('Title\nÖlpumpe', 'latin1'), 'save it as “CSV UTF-8”'],
  ['UTF-16', Buffer.from('\ufeffTitle\nPump', 'utf16le'), 'save it as “CSV UTF-8”'],
  ['UTF-16 without a byte-order mark', Buffer.from('Title\nPump', 'utf16le'), 'save it as “CSV UTF-8”'],
  ['an unclosed quote', 'Title,Notes\nA,\n"B,\nC,', 'Row 3 of “tasks.csv” cannot be read'],
  ['a row of 1 MB', `Title,Notes\nA,${'x'.repeat(1_000_000)}`, 'Row 2 of “tasks.csv” cannot be read'],
  ['an empty file', '\n\n', '“tasks.csv” has no tasks'],
  ['20,001 rows', `Title\n${'Pump\n'.repeat(20_001)}`, 'more than 20,000 rows'],
  ['more than 10 MB', new Uint8Array(10 * 1024 * 1024 + 1), 'larger than 10 MB'],
])('refuses %s', async (_, content, message) => {
  await expect(previewCsv(content)).rejects.toThrow(message);
});
