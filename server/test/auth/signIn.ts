export function postJson({ app }, url: string, payload?: object) {
  return app.inject({ method: 'POST', url, payload });
}

export async function requestMagicLink(context, email: string) {
  await postJson(context, '/auth/magic', { email });
  const { text } = context.sentMails.at(-1);
  const [link, token] = /^https:.*token=(.*)$/m.exec(text);
  return { link, token, code: /^\d{6}$/m.exec(text)[0] };
}

export function getAuthHeaders(signInResponse) {
  return { authorization: `Bearer ${signInResponse.json().token}` };
}

export async function getAccountOf({ app }, signInResponse) {
  return (await app.inject({ url: '/account', headers: getAuthHeaders(signInResponse) })).json();
}

export async function buildAppleSignIn(context, signIdentityToken, tokenRequest: object) {
  const { nonce } = (await postJson(context, '/auth/nonce')).json();
  const identityToken = await signIdentityToken({ provider: 'apple', nonce, ...tokenRequest });
  return { identityToken, nonce, authorizationCode: 'apple-code' };
}
