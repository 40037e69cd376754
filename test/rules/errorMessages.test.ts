import { ApiError, NetworkError } from '../../src/services/api/errors';
import { getErrorMessage, isExpectedError } from '../../src/services/errorMessages';

test('a known server error is translated by its code', () => {
  expect(getErrorMessage(new ApiError(400, 'invalid_credentials', 'Server text'))).toBe(
    'The e-mail or password is wrong.',
  );
});

test("an unknown server error shows the server's message", () => {
  expect(getErrorMessage(new ApiError(426, 'upgrade_required', 'Update the app.'))).toBe('Update the app.');
});

test('an unreachable server reads "You are offline"', () => {
  expect(getErrorMessage(new NetworkError('unreachable'))).toBe('You are offline');
});

test('a full disk is recognised in the cause of a wrapped error', () => {
  const error = new Error('Failed query', { cause: new Error('database or disk is full') });
  expect(getErrorMessage(error)).toMatch(/out of storage/);
});

test("a note among a failed query's parameters is not taken for a full disk", () => {
  const error = new Error('Failed query, params: no space left for the shim', {
    cause: new Error('I/O error'),
  });
  expect(isExpectedError(error)).toBe(false);
});

test.each([new TypeError('undefined is not a function'), 'text', null])(
  '%p shows no technical detail',
  (error) => {
    expect(getErrorMessage(error)).toBe('That did not work. Try again.');
  },
);
