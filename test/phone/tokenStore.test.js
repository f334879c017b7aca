import { createBaseServices } from '@data/device/baseServices';
import { phone } from './nativeModules';

test('keeps the session token across launches', async () => {
  await createBaseServices().tokenStore.write('token');

  expect(await createBaseServices().tokenStore.read()).toBe('token');
});

test('deletes a token that a previous install left in the keychain', async () => {
  await createBaseServices().tokenStore.write('token');
  phone.settings.clear();

  expect(await createBaseServices().tokenStore.read()).toBeNull();
  expect(phone.keychain.size).toBe(0);
});

test('has no token after clear', async () => {
  const { tokenStore } = createBaseServices();
  await tokenStore.write('token');

  await tokenStore.clear();

  expect(await tokenStore.read()).toBeNull();
});

test('keeps a token that awaits revocation apart from the session token', async () => {
  const { tokenStore, revocationStore } = createBaseServices();

  await revocationStore.write('old-token');

  expect(await tokenStore.read()).toBeNull();
});
