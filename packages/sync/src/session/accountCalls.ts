import type { AccountCalls } from '../types/client';
import type { Device } from './Device';

export function accountCalls(device: Device): AccountCalls {
  const api = () => device.requireUser().account.api;

  const signIn = (way: 'signup' | 'login' | 'apple') => async (serverUrl: string, body: object) =>
    device.signIn(serverUrl, await device.openApi(serverUrl).session(way, body), way === 'signup');

  return {
    checkServer: (serverUrl) => device.openApi(serverUrl).server(),
    signUp: signIn('signup'),
    signIn: signIn('login'),
    signInWithApple: signIn('apple'),
    async signOut() {
      const { serverUrl, tokens } = await device.signOut();
      if (!serverUrl || !tokens) return;
      // With no connection the server's side of the session is left to expire. No token for it remains.
      await device
        .openApi(serverUrl)
        .logout(tokens.refreshToken)
        .catch(() => {});
    },
    load: async () => api().account(),
    async updateProfile(body) {
      await device.updateUser((await api().updateProfile(body)).user);
      await device.signedIn?.sync();
    },
    changePassword: async (body) => void (await api().changePassword(body)),
    linkApple: async (proof) => void (await api().linkApple(proof)),
    signOutElsewhere: async () => void (await api().signOutElsewhere()),
    async delete(body) {
      const signedIn = device.requireUser();
      await signedIn.depart('account', () => signedIn.account.api.deleteAccount(body));
      await device.signOut();
    },
  };
}
