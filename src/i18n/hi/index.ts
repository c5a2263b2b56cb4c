import type { en } from '../en';
import { alerts, notices } from './alerts';
import { broadcast, notification } from './broadcast';
import { common, units } from './common';
import { handOver } from './hand-over';
import { home, summary } from './home';
import { link } from './link';
import { permissions } from './permissions';
import { preflight } from './preflight';
import { recordings } from './recordings';
import { setup } from './setup';

export const hi: typeof en = {
  alerts,
  broadcast,
  common,
  handOver,
  home,
  link,
  notices,
  notification,
  permissions,
  preflight,
  recordings,
  setup,
  summary,
  units,
};
