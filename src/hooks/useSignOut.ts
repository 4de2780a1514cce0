import { useTranslation } from 'react-i18next';

import { confirmAction } from '../components/confirmAction';
import { useAppServices } from '../context/AppServicesContext';

/** Returns a function that asks for confirmation, with a warning if files are unsent, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('system');
  const { session } = useAppServices();

  return async () => {
    const { uploads } = session.store.getState().data.uploadQueue.store.getState();
    const count = uploads.filter(({ status }) => status !== 'uploaded').length;
    const texts =
      count > 0
        ? {
            title: t('signOut.unsentTitle', { count }),
            message: t('signOut.unsentMessage'),
            confirmLabel: t('signOut.unsentConfirm'),
          }
        : { title: t('signOut.title'), message: t('signOut.message'), confirmLabel: t('signOut.confirm') };

    if (await confirmAction({ ...texts, isDestructive: true })) await session.signOut();
  };
}
