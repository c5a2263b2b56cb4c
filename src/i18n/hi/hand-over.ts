import type { en } from '../en';

export const handOver: typeof en.handOver = {};
