import { useTranslation } from 'react-i18next';
import { showToast } from '../components/toast';
import { useDeviceServices } from '../context/DeviceServicesContext';

/** Returns a function that copies `text` and confirms it with a toast that names it as `label`. */
export function useCopyText(): (text: string, label: string) => Promise<void> {
  const { t } = useTranslation('orders');
  const { clipboard } = useDeviceServices();

  return async (text, label) => {
    await clipboard.copyText(text);
    showToast({ message: t('copied', { label }) });
  };
}
