import { exportJWK, generateKeyPair } from 'jose';

// Preloaded into the production entry, so that it never contacts Apple or Google. The key has the
// local issuer's key id, so only the signature check can refuse a test login.
const { publicKey } = await generateKeyPair('RS256');
const keySet = { keys: [{ ...(await exportJWK(publicKey)), kid: 'local' }] };

globalThis.fetch = async () => Response.json(keySet);
