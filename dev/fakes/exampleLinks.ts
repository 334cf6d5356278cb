import type { Links } from '../../src/services/types';

export const EXAMPLE_LINKS: Links = {
  privacyPolicyUrl: 'https://example.com/privacy',
  termsOfUseUrl: 'https://example.com/terms',
  storeListingUrl: 'https://example.com/download',
  manageSubscriptionUrl: 'https://example.com/subscriptions',
};
