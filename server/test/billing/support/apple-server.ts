import { startTestServer } from '@detention/server/testing';
import { APP_ID, BUNDLE_ID, createAppleSigner } from './apple-signer';

/** A server set up for the App Store, pinned to a generated root. No setting can do that, by design. */
export async function startAppleServer(options = {}) {
  const settings = { APPLE_BUNDLE_ID: BUNDLE_ID, APPLE_APP_ID: String(APP_ID), ...options.settings };
  const [apple, server] = await Promise.all([
    createAppleSigner(),
    startTestServer({ preload: false, ...options, settings }),
  ]);
  server.context.config.billing.apple.rootSha256 = apple.rootSha256;
  return { apple, server };
}
