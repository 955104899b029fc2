import { useDevice } from '@shared/device/DeviceContext';
import { useLocale } from '@shared/i18n/languages';
import { useSession } from '@shared/session/SessionContext';

interface SignIn {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<void>;
}

export function useSignIn(): SignIn {
  const session = useSession();
  const device = useDevice();
  const [locale] = useLocale();

  return {
    requestCode: email => session.anonymousHttp('post', '/auth/code', { body: { email, locale } }),
    verifyCode: async (email, code) => {
      const body = { email, code, deviceName: await device.getDeviceName() };
      await session.start(await session.anonymousHttp('post', '/auth/verify', { body }));
    },
  };
}
