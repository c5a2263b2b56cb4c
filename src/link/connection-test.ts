import type { Engine, LinkFailure } from '../../modules/webcast';
import type { LoginForm } from '../setup/types';
import { buildEndpoint, LINK_TIMEOUTS } from './endpoint';
import { advanceLinkPlan, createLinkPlan, getAcceptedLoginForm, type LinkPlan } from './link-plan';
import type { Credentials } from './login';

type ConnectionTestResult = { failure: LinkFailure } | { loginForm: LoginForm };

/** Tries the login forms that a session would try. `loginForm` is the known form, if any. */
export function runConnectionTest(
  engine: Engine,
  credentials: Credentials,
  loginForm: LoginForm | null,
): Promise<ConnectionTestResult> {
  async function runAttempt(plan: LinkPlan): Promise<ConnectionTestResult> {
    const { failure, challenged } = await engine.executeCommand('testConnection', {
      endpoint: buildEndpoint(credentials, plan),
      timeouts: LINK_TIMEOUTS,
    });
    if (!failure) return { loginForm: getAcceptedLoginForm(plan, challenged) };
    const next = advanceLinkPlan(plan, failure);
    return next.retryAtOnce ? runAttempt(next.plan) : { failure };
  }

  // A session falls back to unpipelined commands, so they decide whether it would go live.
  return runAttempt({ ...createLinkPlan({ ...credentials, loginForm }), pipelined: false });
}
