import { STATUS_CODES } from 'node:http';
import { groupBy, mapValues, omit, uniq } from 'es-toolkit';
import { z } from 'zod';
import { errorBodySchema, HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '../../../protocol/errors';
import manifest from '../../package.json';
import { MESSAGE_BY_ERROR_CODE } from '../http/ApiError';
import { OPERATIONS, type Body, type Operation } from './operations';

const TOKEN_ERROR_CODES: ErrorCode[] = ['unauthorized', 'account_deleted'];
const BODY_ERROR_CODES: ErrorCode[] = ['invalid_request', 'body_too_large'];
const ERROR_CONTENT = { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } };

export function createOpenApiDocument() {
  return {
    openapi: '3.1.0',
    info: { title: 'Benchtag API', version: manifest.version },
    paths: mapValues(
      groupBy(OPERATIONS, ({ path }) => path),
      (operations) =>
        Object.fromEntries(operations.map((operation) => [operation.method, describeOperation(operation)])),
    ),
    components: {
      schemas: { Error: convertSchema(errorBodySchema) },
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
    },
  };
}

function describeOperation(operation: Operation) {
  const { summary, requiresToken, request, response, successStatuses } = operation;
  const successResponses = successStatuses.map((status) => [
    status,
    { description: STATUS_CODES[status], content: response && describeContent(response) },
  ]);
  return {
    summary,
    security: requiresToken ? [{ accessToken: [] }] : [],
    parameters: [
      ...describeParameters('path', operation.pathParameters),
      ...describeParameters('query', operation.queryParameters),
    ],
    requestBody: request && { required: true, content: describeContent(request) },
    responses: {
      ...Object.fromEntries(successResponses),
      ...describeErrors(operation),
      default: { description: 'Any other error', content: ERROR_CONTENT },
    },
  };
}

function describeErrors({ requiresToken, request, errorCodes = [] }: Operation) {
  const allCodes = uniq([
    ...(request ? BODY_ERROR_CODES : []),
    ...(requiresToken ? TOKEN_ERROR_CODES : []),
    ...errorCodes,
  ]);
  return mapValues(
    groupBy(allCodes, (code) => HTTP_STATUS_BY_ERROR_CODE[code]),
    (codes) => ({
      description: codes.map((code) => `\`${code}\`: ${MESSAGE_BY_ERROR_CODE[code]}`).join('\n\n'),
      content: ERROR_CONTENT,
    }),
  );
}

function describeParameters(location: 'path' | 'query', parameters: z.ZodObject = z.object({})) {
  const { properties = {}, required = [] } = z.toJSONSchema(parameters, { io: 'input' });
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function describeContent({ schema, mediaType = 'application/json' }: Body) {
  return { [mediaType]: { schema: convertSchema(schema) } };
}

/** The input form allows unknown properties, which both the server and the app ignore. */
function convertSchema(schema: z.ZodType) {
  return omit(z.toJSONSchema(schema, { io: 'input' }), ['$schema']);
}
