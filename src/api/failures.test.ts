import { AxiosError } from 'axios';

import { classifyFailure } from './failures';

const createReplyError = (status, data) => new AxiosError('', AxiosError.ERR_BAD_RESPONSE, {}, null, { status, data });

it.each([
  ['a network error', new AxiosError('', AxiosError.ERR_NETWORK), 'offline'],
  ['a timeout', new AxiosError('', AxiosError.ECONNABORTED), 'timeout'],
  ['a 502 from the API', createReplyError(502, { code: 'ai_failed' }), 'ai_failed'],
  ['a 502 from a proxy', createReplyError(502, '<html>Bad Gateway</html>'), 'offline'],
  ['an error that no request caused', new TypeError('value is undefined'), 'unknown'],
])('classifies %s', (_name, error, expectedFailure) => {
  expect(classifyFailure(error)).toBe(expectedFailure);
});
