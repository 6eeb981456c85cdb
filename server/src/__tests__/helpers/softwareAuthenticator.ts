import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { cose, isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const CREDENTIAL_DATA_FLAG = 0x40;
const AAGUID = Buffer.alloc(16);

function hashSha256(data: string | Buffer) {
  return createHash('sha256').update(data).digest();
}

function encodeCborMap(entries: [string | number, unknown][]) {
  return Buffer.from(isoCBOR.encode(new Map(entries)));
}

/** Holds one ES256 passkey and produces the responses of a browser at `origin`. */
export function createSoftwareAuthenticator(origin: string) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);
  const id = credentialId.toString('base64url');
  const commonFields = { id, rawId: id, type: 'public-key', clientExtensionResults: {} };

  function createAuthenticatorData(flags: number, counter: number) {
    const relyingPartyHash = hashSha256(new URL(origin).hostname);
    return Buffer.concat([
      relyingPartyHash,
      Buffer.of(USER_PRESENT_FLAG | flags, 0, 0, 0, counter),
    ]);
  }

  function encodePublicKey() {
    const { x, y } = publicKey.export({ format: 'jwk' });
    return encodeCborMap([
      [cose.COSEKEYS.kty, cose.COSEKTY.EC2],
      [cose.COSEKEYS.alg, cose.COSEALG.ES256],
      [cose.COSEKEYS.crv, cose.COSECRV.P256],
      [cose.COSEKEYS.x, Buffer.from(x, 'base64url')],
      [cose.COSEKEYS.y, Buffer.from(y, 'base64url')],
    ]);
  }

  return {
    id,

    createCredential(challenge: string) {
      const clientData = Buffer.from(
        JSON.stringify({ type: 'webauthn.create', challenge, origin }),
      );
      const authenticatorData = Buffer.concat([
        createAuthenticatorData(USER_VERIFIED_FLAG | CREDENTIAL_DATA_FLAG, 0),
        AAGUID,
        Buffer.of(0, credentialId.length),
        credentialId,
        encodePublicKey(),
      ]);
      const attestationObject = encodeCborMap([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', authenticatorData],
      ]);
      const response = {
        clientDataJSON: clientData.toString('base64url'),
        attestationObject: attestationObject.toString('base64url'),
      };
      return { ...commonFields, response };
    },

    createAssertion(
      challenge: string,
      { pageOrigin = origin, isUserVerified = true, counter = 0 } = {},
    ) {
      const clientData = Buffer.from(
        JSON.stringify({ type: 'webauthn.get', challenge, origin: pageOrigin }),
      );
      const authenticatorData = createAuthenticatorData(
        isUserVerified ? USER_VERIFIED_FLAG : 0,
        counter,
      );
      const signedData = Buffer.concat([authenticatorData, hashSha256(clientData)]);
      const response = {
        clientDataJSON: clientData.toString('base64url'),
        authenticatorData: authenticatorData.toString('base64url'),
        signature: sign('sha256', signedData, privateKey).toString('base64url'),
      };
      return { ...commonFields, response };
    },
  };
}

export type SoftwareAuthenticator = ReturnType<typeof createSoftwareAuthenticator>;
