import type { Credentials, Profile } from '@fingerpost/domain/records/account';
import { deleteAllDraftPhotos } from '@/device/draftPhotos';
import { watchStoredValues } from '@/device/storageEvents';
import { deleteDownloads } from '@/device/temporaryFiles';
import { TOKEN_KEY, tokenStore } from '@/device/tokenStore';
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
    deleteDownloads();
    await Promise.all([deletePrivateValues(), deleteAllDraftPhotos()]);
  }

  async function restore(): Promise<void> {
    const [token, profile] = await Promise.all([
      tokenStore.readToken(),
      readStoredJson<Profile>(PROFILE_KEY),
    ]);
    if (profile?.id !== store.getState().profile?.id) removePrivateQueries();
    // The iOS keychain survives a reinstall, so a token without its profile is ignored.
    store.setState(profile ? { token, profile } : SIGNED_OUT);
  }

  return {
    store,
    restore,

    /** Follows sign-ins and sign-outs in other browser tabs. Returns the function that stops it. */
    watchOtherTabs: () => watchStoredValues([TOKEN_KEY, PROFILE_KEY], () => void restore()),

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
