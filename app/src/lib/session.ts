import type { Credentials, Profile } from '@fingerpost/domain/records/account';
import { tokenStore } from '@/device/tokenStore';
import { deletePrivateValues, PRIVATE_KEY_PREFIX, readStoredJson, writeStoredJson } from './storage';
import { createStore } from './store';

const PROFILE_KEY = `${PRIVATE_KEY_PREFIX}profile`;

/** A profile without a token is an expired session: that person's drafts are kept for their return. */
export interface SessionState {
  token: string | null;
  profile: Profile | null;
}

const SIGNED_OUT: SessionState = { token: null, profile: null };

export function createSession(removePrivateQueries: () => void) {
  const store = createStore(SIGNED_OUT);

  async function clearPrivateData(): Promise<void> {
    store.setState(SIGNED_OUT);
    await tokenStore.deleteToken();
    removePrivateQueries();
    await deletePrivateValues();
  }

  return {
    store,

    async restore(): Promise<void> {
      const [token, profile] = await Promise.all([
        tokenStore.readToken(),
        readStoredJson<Profile>(PROFILE_KEY),
      ]);
      // The iOS keychain survives a reinstall, so a token without its profile is ignored.
      if (profile) store.setState({ token, profile });
    },

    async start({ token, profile }: Credentials): Promise<void> {
      if (store.getState().profile?.id !== profile.id) await clearPrivateData();
      await Promise.all([tokenStore.writeToken(token), writeStoredJson(PROFILE_KEY, profile)]);
      store.setState({ token, profile });
    },

    async updateProfile(profile: Profile): Promise<void> {
      if (store.getState().profile?.id !== profile.id) return;
      store.setState({ ...store.getState(), profile });
      await writeStoredJson(PROFILE_KEY, profile);
    },

    async expire(): Promise<void> {
      store.setState({ ...store.getState(), token: null });
      await tokenStore.deleteToken();
    },

    end: clearPrivateData,
  };
}
