/** Android's notification channels. */
export const LOUD_CHANNEL = 'dock-alerts';
export const QUIET_CHANNEL = 'on-site';
