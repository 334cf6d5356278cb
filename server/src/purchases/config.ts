import { createPrivateKey, type KeyObject } from 'node:crypto';

import { z } from 'zod';

import { parseConfig } from '../config';
import { createAppleVerifier } from './stores/appleVerifier';
import { createGoogleVerifier } from './stores/googleVerifier';
import type { PurchaseVerifier } from './verifier';

class MissingStoreCredentialsError extends Error {}

/** Accepts `\n` for a line break, which is how Google's JSON key file writes it. */
function parsePrivateKey(pem: string, context: z.RefinementCtx): KeyObject {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('Expected a PEM private key');
    return z.NEVER;
  }
}

const privateKeySchema = z.string().transform(parsePrivateKey);

const appleConfigSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_ISSUER_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: privateKeySchema.refine(key => key.asymmetricKeyType === 'ec', 'Expected an EC key'),
});

const googleConfigSchema = z.object({
  GOOGLE_PACKAGE_NAME: z.string(),
  GOOGLE_SERVICE_ACCOUNT_EMAIL: z.email(),
  GOOGLE_PRIVATE_KEY: privateKeySchema.refine(key => key.asymmetricKeyType === 'rsa', 'Expected an RSA key'),
});

function loadAppleVerifier(environment: NodeJS.ProcessEnv): PurchaseVerifier {
  const config = parseConfig(appleConfigSchema, environment);
  return createAppleVerifier({
    bundleId: config.APPLE_BUNDLE_ID,
    issuerId: config.APPLE_ISSUER_ID,
    keyId: config.APPLE_KEY_ID,
    privateKey: config.APPLE_PRIVATE_KEY,
  });
}

function loadGoogleVerifier(environment: NodeJS.ProcessEnv): PurchaseVerifier {
  const config = parseConfig(googleConfigSchema, environment);
  return createGoogleVerifier({
    packageName: config.GOOGLE_PACKAGE_NAME,
    serviceAccountEmail: config.GOOGLE_SERVICE_ACCOUNT_EMAIL,
    privateKey: config.GOOGLE_PRIVATE_KEY,
  });
}

/** `APPLE_BUNDLE_ID` and `GOOGLE_PACKAGE_NAME` each enable a store and make its other variables required. */
export function loadPurchaseVerifier(environment: NodeJS.ProcessEnv): PurchaseVerifier {
  const verifierByStore = {
    apple: environment.APPLE_BUNDLE_ID ? loadAppleVerifier(environment) : null,
    google: environment.GOOGLE_PACKAGE_NAME ? loadGoogleVerifier(environment) : null,
  };
  return {
    async verifyReceipt(storeReceipt) {
      const verifier = verifierByStore[storeReceipt.store];
      if (!verifier) {
        throw new MissingStoreCredentialsError(`store ${storeReceipt.store} has no credentials`);
      }
      return verifier.verifyReceipt(storeReceipt);
    },
  };
}
