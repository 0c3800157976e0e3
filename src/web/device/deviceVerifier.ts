import type { DeviceVerifier } from '../../ports/device';

const APP_NAME = 'Hotalumi';
const CREDENTIAL_ID_KEY = 'hotalumi-credential-id';
const CHALLENGE_BYTES = 32;
/** The COSE identifiers of ES256 and RS256. */
const KEY_ALGORITHMS = [-7, -257];
/** In authenticator data, the flags follow the 32-byte hash of the relying party ID. */
const FLAGS_BYTE_OFFSET = 32;
const USER_VERIFIED_FLAG = 0b100;

function createChallenge() {
  return crypto.getRandomValues(new Uint8Array(CHALLENGE_BYTES));
}

/** Returns the authenticator data. The fixed user ID replaces any earlier passkey of the app. */
async function registerCredential() {
  const { rawId, response } = (await navigator.credentials.create({
    publicKey: {
      challenge: createChallenge(),
      rp: { name: APP_NAME },
      user: { id: new TextEncoder().encode(APP_NAME), name: APP_NAME, displayName: APP_NAME },
      pubKeyCredParams: KEY_ALGORITHMS.map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        residentKey: 'discouraged',
        userVerification: 'required',
      },
    },
  })) as PublicKeyCredential;
  localStorage.setItem(CREDENTIAL_ID_KEY, new Uint8Array(rawId).join());
  return (response as AuthenticatorAttestationResponse).getAuthenticatorData();
}

/** Returns the authenticator data. `credentialId` lists the bytes, separated by commas. */
async function assertCredential(credentialId: string) {
  const id = Uint8Array.from(credentialId.split(','), Number);
  const { response } = (await navigator.credentials.get({
    publicKey: {
      challenge: createChallenge(),
      allowCredentials: [{ type: 'public-key', id, transports: ['internal'] }],
      userVerification: 'required',
    },
  })) as PublicKeyCredential;
  return (response as AuthenticatorAssertionResponse).authenticatorData;
}

/** Runs the device's biometric or PIN check through WebAuthn. The browser words the prompt. */
export const deviceVerifier: DeviceVerifier = {
  async verifyOwner() {
    if (!(await PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable())) {
      return 'no_lock';
    }
    try {
      const credentialId = localStorage.getItem(CREDENTIAL_ID_KEY);
      const authenticatorData = await (credentialId
        ? assertCredential(credentialId)
        : registerCredential());
      const flags = new DataView(authenticatorData).getUint8(FLAGS_BYTE_OFFSET);
      return flags & USER_VERIFIED_FLAG ? 'verified' : 'failed';
    } catch (error) {
      // WebAuthn reports a deleted passkey like a failed check, so the next check registers anew.
      localStorage.removeItem(CREDENTIAL_ID_KEY);
      if (error instanceof DOMException && error.name === 'NotAllowedError') return 'failed';
      throw error;
    }
  },
};
