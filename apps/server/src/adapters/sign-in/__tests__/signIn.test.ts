import { SAMPLE_SIGN_IN } from '@hiredeck/contract';
import { UnsecuredJWT, decodeJwt } from 'jose';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { SignInUnavailable, createGoogleVerifier } from '../google';
import { readSignInSettings } from '../settings';
import { createStandInVerifier } from '../standIn';
import { startLoopbackIssuer } from './loopbackIssuer';

const issuer = await startLoopbackIssuer();
const verifierFor = (env) =>
  createGoogleVerifier(readSignInSettings({ ...env, GOOGLE_IOS_CLIENT_ID: 'ios' })!);
const verifier = verifierFor(issuer.env);
afterAll(() => issuer.stop());
afterEach(() => vi.useRealTimers());

describe('Google ID tokens', () => {
  it.each([
    ['the web client', {}],
    ['the iOS client', { aud: 'ios', azp: 'another' }],
    ['an issuer without its scheme', { iss: new URL(issuer.url).host }],
  ])('accepts %s', async (_case, claims) => {
    expect(await verifier.verify(await issuer.idToken(claims))).toEqual({
      subject: '1001',
      email: 'zoe@example.com',
      emailVerified: true,
      name: 'Zoë Müller',
    });
  });

  it('passes on an unverified address, and makes a missing name from it', async () => {
    const token = await issuer.idToken({
      email: 'Cy.Lee@Example.com',
      email_verified: false,
      name: undefined,
    });
    expect(await verifier.verify(token)).toMatchObject({
      email: 'cy.lee@example.com',
      emailVerified: false,
      name: 'Cy Lee',
    });
  });

  it.each([
    ['another audience', { aud: 'someone-else' }],
    ['no audience', { aud: undefined }],
    ['another issuer', { iss: 'https://issuer.example' }],
    ['a past expiry', { exp: Math.floor(Date.now() / 1000) - 600 }],
    ['no expiry', { exp: undefined }],
    ['no email address', { email: undefined }],
  ])('refuses a token with %s', async (_case, claims) => {
    expect(await verifier.verify(await issuer.idToken(claims))).toBeNull();
  });

  it('refuses plain text, an unsigned token and a token signed by another key', async () => {
    const claims = decodeJwt(await issuer.idToken());
    const stranger = await startLoopbackIssuer();
    const foreign = await stranger.idToken(claims);
    await stranger.stop();
    for (const token of ['', 'zoe@example.com', new UnsecuredJWT(claims).encode(), foreign]) {
      expect(await verifier.verify(token)).toBeNull();
    }
  });

  it('picks up a rotated key', async () => {
    await verifier.check();
    await issuer.rotateKey();
    vi.setSystemTime(Date.now() + 60_000);
    expect(await verifier.verify(await issuer.idToken())).toMatchObject({ subject: '1001' });
  });

  it('throws when the keys are out of reach, and keeps working on keys that it has', async () => {
    const stopped = await startLoopbackIssuer();
    const token = await stopped.idToken();
    const warm = verifierFor(stopped.env);
    await warm.check();
    await stopped.stop();
    await expect(verifierFor(stopped.env).verify(token)).rejects.toThrow(SignInUnavailable);
    await expect(warm.check()).rejects.toThrow(stopped.url);
    expect(await warm.verify(token)).toMatchObject({ subject: '1001' });
  });
});

describe('the stand-in', () => {
  it('signs an address in as that person', async () => {
    expect(await createStandInVerifier().verify(' Cy.Lee+jobs@Example.com ')).toEqual({
      subject: 'stand-in:cy.lee+jobs@example.com',
      email: 'cy.lee+jobs@example.com',
      emailVerified: true,
      name: 'Cy Lee',
    });
  });

  it('signs other text in as the sample admin', async () => {
    expect(await createStandInVerifier().verify('anything')).toMatchObject({ email: SAMPLE_SIGN_IN.admin });
  });
});

describe('settings', () => {
  it('are null when unset or blank', () => {
    expect(readSignInSettings({ PORT: '1', GOOGLE_WEB_CLIENT_ID: ' ' })).toBeNull();
  });

  it("default to Google's issuer and accept each client", () => {
    expect(
      readSignInSettings({ GOOGLE_WEB_CLIENT_ID: 'web', GOOGLE_ANDROID_CLIENT_ID: 'android' }),
    ).toMatchObject({
      issuer: 'https://accounts.google.com',
      clientIds: ['web', 'android'],
      iosClientId: null,
    });
  });

  it('name what is missing or wrong', () => {
    expect(() => readSignInSettings({ GOOGLE_IOS_CLIENT_ID: 'ios' })).toThrow('set GOOGLE_WEB_CLIENT_ID too');
    expect(() => readSignInSettings({ GOOGLE_ISSUER: 'google' })).toThrow('GOOGLE_ISSUER: must be an http');
  });
});
