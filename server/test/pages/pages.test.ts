import { expect, test } from 'vitest';
import { html } from '../../src/pages/html.js';
import { buildTestApp } from '../support/testApp.js';

const site = {
  contactEmail: 'hello@pitchwire.test',
  applicationId: 'com.pitchwire.app',
  appleTeamId: 'TEAM',
  androidCertificateFingerprints: ['AA:BB'],
};

test.each(['/privacy', '/terms', '/delete-account'])(
  '%s is public and names the contact address',
  async url => {
    const { app } = await buildTestApp();

    const response = await app.inject(url);

    expect(response.headers['content-type']).toBe('text/html; charset=utf-8');
    expect(response.body).toContain('mailto:hello@pitchwire.test');
  },
);

test.each(['/privacy', '/terms', '/delete-account'])('%s names the operator', async url => {
  const { app } = await buildTestApp({ site: { ...site, operatorName: 'A & B' } });

  expect((await app.inject(url)).body).toContain('A &amp; B');
});

test('the sign-in page passes the token to the app', async () => {
  const { app } = await buildTestApp();

  expect((await app.inject('/auth/link?token=abcd')).body).toContain(
    'href="pitchwire://auth/link?token=abcd"',
  );
});

test('the sign-in page explains a damaged link', async () => {
  const { app } = await buildTestApp();

  expect((await app.inject('/auth/link?token=%3Cb%3E')).body).toContain('This link is incomplete');
});

test('the Apple association file covers the sign-in links', async () => {
  const { app } = await buildTestApp({ site });

  expect((await app.inject('/.well-known/apple-app-site-association')).json()).toEqual({
    applinks: { details: [{ appIDs: ['TEAM.com.pitchwire.app'], components: [{ '/': '/auth/*' }] }] },
  });
});

test('the Android asset links name the package and its certificates', async () => {
  const { app } = await buildTestApp({ site });

  expect((await app.inject('/.well-known/assetlinks.json')).json()).toMatchObject([
    { target: { package_name: 'com.pitchwire.app', sha256_cert_fingerprints: ['AA:BB'] } },
  ]);
});

test('html escapes interpolated text and keeps nested markup', () => {
  expect(html`<b>${[html`<i>${'<&>'}</i>`]}</b>`.markup).toBe('<b><i>&lt;&amp;&gt;</i></b>');
});
