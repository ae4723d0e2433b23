import { errorReplySchema } from '@rightaway/shared';
import assert from 'node:assert/strict';

/** Compares only the fields that `expected` names. */
export function assertFields(actual, expected) {
  const fields = Object.keys(expected).map((name) => [name, actual[name]]);
  assert.deepEqual(Object.fromEntries(fields), expected);
}

export function assertErrorReply(response, status, code, messagePattern = /./) {
  const { error } = errorReplySchema.parse(response.json());
  assert.deepEqual([response.statusCode, error.code], [status, code]);
  assert.match(error.message, messagePattern);
  assert.equal(response.headers['cache-control'], 'no-store');
}
