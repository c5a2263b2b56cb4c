import type { LinkFailureCause } from '../../../modules/webcast';
import {
  advanceLinkPlan,
  confirmLinkPlan,
  createLinkPlan,
  type LinkPlan,
} from '../../../src/link/link-plan';
import { CREDENTIALS, LOGIN } from './link-fixtures';

const createPlan = (changes = {}) =>
  createLinkPlan({ ...CREDENTIALS, ...LOGIN, loginForm: null, ...changes });

const failAttempt = (plan: LinkPlan, cause: LinkFailureCause, challenged = false) =>
  advanceLinkPlan(plan, { cause, challenged });

test.each(['refused', 'credentialsRejected'] as const)(
  '%s without a challenge leads at once to the query form',
  (cause) => {
    expect(failAttempt(createPlan(), cause)).toMatchObject({
      plan: { loginForm: 'query' },
      retryAtOnce: true,
    });
  },
);

test('a refusal of the query form counts, and the next round starts with the plain key', () => {
  const { plan } = failAttempt(createPlan(), 'refused');
  expect(failAttempt(plan, 'refused')).toMatchObject({
    plan: { loginForm: 'none' },
    retryAtOnce: false,
  });
});

test('a server that has challenged never gets the query form', () => {
  const { plan } = failAttempt(createPlan(), 'refused', true);
  expect(failAttempt(plan, 'refused').plan.loginForm).toBe('challenge');
});

test('a server that has accepted the plain key never gets the query form', () => {
  expect(failAttempt(confirmLinkPlan(createPlan(), false), 'refused').plan.loginForm).toBe('none');
});

test.each(['none', 'challenge', 'query'])(
  'the saved form %s is kept after a refusal',
  (loginForm) => {
    expect(failAttempt(createPlan({ loginForm }), 'refused')).toMatchObject({
      plan: { loginForm },
      retryAtOnce: false,
    });
  },
);

test.each([
  ['no login', { username: null, password: null }],
  ['a placeholder', { streamKey: 'abc?token={pass}' }],
  ['SRT', { serverUrl: 'srt://ingest.example:8890' }],
])('with %s the first refusal counts', (_, changes) => {
  expect(failAttempt(createPlan(changes), 'credentialsRejected').retryAtOnce).toBe(false);
});

test('an unreachable server leaves the plan unchanged', () => {
  expect(failAttempt(createPlan(), 'unreachable').plan).toEqual(createPlan());
});

test('pipelining stays off after an ambiguous failure, also once the stream is accepted', () => {
  const { plan } = failAttempt(createPlan(), 'refused');
  expect([createPlan().pipelined, confirmLinkPlan(plan, false).pipelined]).toEqual([true, false]);
});
