import { groupBy, orderBy } from 'es-toolkit';
import fc from 'fast-check';
import { planMove, sortForReassembly } from '../../src/services/reassembly/order';

const OPTIONS = { seed: 5, numRuns: 300 };

// Times in a narrow range collide, which leaves no free rank between neighbours.
const timeArbitrary = fc.oneof(fc.nat(6), fc.integer({ min: 0, max: 4e12 }));
const rowsArbitrary = fc
  .uniqueArray(
    fc.record({
      taskId: fc.constantFrom('a', 'b', 'c'),
      stepNumber: fc.integer({ min: 1, max: 12 }),
      stepSuffix: fc.nat(1),
      createdAt: timeArbitrary,
    }),
    { selector: createId, minLength: 1, maxLength: 25, size: 'max' },
  )
  .map((rows) => rows.map((row) => ({ ...row, id: createId(row), reassemblyRank: null })));
const movesArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 30, size: 'max' });

function createId({ taskId, stepNumber, stepSuffix }) {
  return `${taskId}${stepNumber}.${stepSuffix}`;
}

function listIds(rows) {
  return rows.map((row) => row.id);
}

function sortIds(rows) {
  return listIds(sortForReassembly(rows));
}

function applyMove(rows, [from, to]) {
  const sortedRows = sortForReassembly<any>(rows);
  const changedRows = planMove(
    sortedRows,
    sortedRows[from % rows.length].id,
    sortedRows[to % rows.length].id,
  );
  const rankById = new Map(changedRows.map((row) => [row.id, row.rank]));
  return rows.map((row) => ({ ...row, reassemblyRank: rankById.get(row.id) ?? row.reassemblyRank }));
}

test('the steps of a task that have no suffix descend by number, whatever their times', () => {
  const property = fc.property(rowsArbitrary, (rows) => {
    const sortedRows = sortForReassembly(rows).filter((row) => row.stepSuffix === 0);
    for (const taskRows of Object.values(groupBy(sortedRows, (row) => row.taskId))) {
      expect(taskRows).toEqual(orderBy(taskRows, ['stepNumber'], ['desc']));
    }
  });
  fc.assert(property, OPTIONS);
});

test('steps logged with a correct clock come back in reverse, across tasks', () => {
  const property = fc.property(fc.array(fc.constantFrom('a', 'b', 'c')), (taskIds) => {
    const rows = taskIds.map((taskId, index) => ({
      id: String(index),
      taskId,
      stepNumber: taskIds.slice(0, index + 1).filter((id) => id === taskId).length,
      stepSuffix: 0,
      createdAt: index,
      reassemblyRank: null,
    }));
    expect(sortIds(rows)).toEqual(listIds(rows).reverse());
  });
  fc.assert(property, OPTIONS);
});

test('the order does not depend on the order in which rows are stored', () => {
  const property = fc.property(rowsArbitrary, movesArbitrary, (rows, moves) => {
    const movedRows = moves.reduce(applyMove, rows);
    expect(sortIds([...movedRows].reverse())).toEqual(sortIds(movedRows));
  });
  fc.assert(property, OPTIONS);
});

test('any series of moves equals the same moves in an array', () => {
  const property = fc.property(rowsArbitrary, movesArbitrary, (rows, moves) => {
    const expectedIds = sortIds(rows);
    for (const [from, to] of moves) {
      const [movedId] = expectedIds.splice(from % rows.length, 1);
      expectedIds.splice(to % rows.length, 0, movedId);
    }
    expect(sortIds(moves.reduce(applyMove, rows))).toEqual(expectedIds);
  });
  fc.assert(property, OPTIONS);
});

test('a task has the same order alone as within its project', () => {
  const property = fc.property(rowsArbitrary, movesArbitrary, (rows, moves) => {
    const movedRows = moves.reduce(applyMove, rows);
    const isInTask = (row) => row.taskId === 'a';
    expect(sortIds(movedRows.filter(isInTask))).toEqual(
      listIds(sortForReassembly(movedRows).filter(isInTask)),
    );
  });
  fc.assert(property, OPTIONS);
});
