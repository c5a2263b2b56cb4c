import type { LinkFailure, LinkFailureCause } from '../../modules/webcast';
import type { LoginForm, StreamProfile } from '../setup/types';
import { type Credentials, getLogin, hasLoginPlaceholder } from './login';
import { parseServerUrl } from './server-url';

/** How the next connection attempt is made. It holds no secret. */
export interface LinkPlan {
  /** Only `query` changes the endpoint: the engine answers a challenge under every form. */
  loginForm: LoginForm;
  /** True while the server's form is unknown, so that refusals alternate `none` and `query`. */
  discovering: boolean;
  pipelined: boolean;
}

const REFUSAL_CAUSES: LinkFailureCause[] = ['refused', 'credentialsRejected'];

/** A server that cannot take pipelined commands closes, replies out of order or never replies. */
const PIPELINING_FAILURE_CAUSES: LinkFailureCause[] = ['refused', 'protocol', 'timeout'];

export function createLinkPlan(profile: Credentials & Pick<StreamProfile, 'loginForm'>): LinkPlan {
  if (!canUseQueryLogin(profile)) return { loginForm: 'none', discovering: false, pipelined: true };
  const { loginForm } = profile;
  return { loginForm: loginForm ?? 'none', discovering: loginForm === null, pipelined: true };
}

/**
 * `retryAtOnce` means that `failure` is not a rejection of the credentials, which were not sent:
 * the caller neither shows nor counts it.
 */
export function advanceLinkPlan(
  plan: LinkPlan,
  failure: Pick<LinkFailure, 'cause' | 'challenged'>,
): { plan: LinkPlan; retryAtOnce: boolean } {
  const pipelined = plan.pipelined && !PIPELINING_FAILURE_CAUSES.includes(failure.cause);

  // The query form is clear text, so a server that offers a challenge never gets it.
  if (failure.challenged) {
    return { plan: { loginForm: 'challenge', discovering: false, pipelined }, retryAtOnce: false };
  }
  if (!plan.discovering || !REFUSAL_CAUSES.includes(failure.cause)) {
    return { plan: { ...plan, pipelined }, retryAtOnce: false };
  }
  // Some servers refuse any key with a query, so a refused query leads back to the plain key.
  const loginForm = plan.loginForm === 'query' ? 'none' : 'query';
  return { plan: { ...plan, loginForm, pipelined }, retryAtOnce: loginForm === 'query' };
}

/** The form to save after the server accepted an attempt made under `plan`. */
export function getAcceptedLoginForm(plan: LinkPlan, challenged: boolean): LoginForm {
  return challenged ? 'challenge' : plan.loginForm;
}

/** The plan for reconnecting after the server accepted an attempt made under `plan`. */
export function confirmLinkPlan(plan: LinkPlan, challenged: boolean): LinkPlan {
  return { ...plan, loginForm: getAcceptedLoginForm(plan, challenged), discovering: false };
}

function canUseQueryLogin(credentials: Credentials): boolean {
  const address = parseServerUrl(credentials.serverUrl);
  if ('error' in address || address.protocol === 'srt') return false;
  return getLogin(credentials, address) !== null && !hasLoginPlaceholder(credentials);
}
