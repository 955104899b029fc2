import { getFailure } from '@shared/api/RequestError';
import { useDevice } from '@shared/device/DeviceContext';
import { useLocale } from '@shared/i18n/languages';
import type { SignInProof } from '@shared/navigation/accountRoutes';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { useSession } from '@shared/session/SessionContext';

interface SignIn {
  requestCode: (email: string) => Promise<void>;
  /** Starts a session, or opens the restore offer when the account is in its grace period. */
  signIn: (proof: SignInProof) => Promise<void>;
  /** Cancels the account's deletion and starts a session. */
  restoreAccount: (proof: SignInProof) => Promise<void>;
}

export function useSignIn(): SignIn {
  const session = useSession();
  const device = useDevice();
  const navigation = useStackNavigation();
  const [locale] = useLocale();
  const http = session.anonymousHttp;

  async function startSession(proof: SignInProof, shouldRestore: boolean): Promise<void> {
    const options = { shouldRestore, deviceName: await device.getDeviceName() };
    const credentials = await ('email' in proof
      ? http('post', '/auth/verify', { body: { ...proof, ...options } })
      : http('post', '/auth/social/verify', { body: { ...proof, ...options, locale } }));
    await session.start(credentials);
  }

  return {
    requestCode: email => http('post', '/auth/code', { body: { email, locale } }),
    signIn: async proof => {
      try {
        await startSession(proof, false);
      } catch (error) {
        const { code, endsAt } = getFailure(error);
        if (code !== 'account_deleted' || endsAt === undefined) {
          throw error;
        }
        navigation.navigate('RestoreAccount', { proof, erasesAt: endsAt });
      }
    },
    restoreAccount: proof => startSession(proof, true),
  };
}
