import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useConnection } from '@/hooks/use-connection';
import { useSetting } from '@/hooks/use-settings';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/services/services-context';

import { useStartUpdate } from '../hooks/use-update';
import { dueUpdate } from '../net/due-update';
import { isNewer } from '../net/run-update';

/** Whoever has just opened the app may need the phone and its signal for something more urgent. */
const SETTLE_MS = 20_000;

/** Keeps the dataset current without being asked. It belongs inside the city gate. */
export function AutomaticUpdates(): null {
  const { t } = useTranslation('city');
  const services = useServices();
  const toast = useToast();
  const start = useStartUpdate();
  const { online, wifi } = useConnection();
  const [wifiOnly] = useSetting('wifiOnly');

  const installBundled = useEffectEvent(() => {
    if (isNewer(services, services.bundledCity.manifest)) start('release');
  });

  const askIfDue = useEffectEvent(() => {
    const trigger = dueUpdate(services, { online, wifi });
    if (!trigger) return;
    start(trigger, ({ type }) => {
      if (type === 'installed') toast(t('updated'));
      // A phone carries on by itself once it is on Wi-Fi. A browser that cannot tell never would.
      if (type === 'held' && wifi === null) toast(t('updateReady'));
    });
  });

  useEffect(() => installBundled(), []);

  useEffect(() => {
    let timer = setTimeout(() => askIfDue(), SETTLE_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      clearTimeout(timer);
      if (state === 'active') timer = setTimeout(() => askIfDue(), SETTLE_MS);
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [online, wifi, wifiOnly]);

  return null;
}
