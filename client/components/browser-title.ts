import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLanguage } from '@/hooks/use-language';
import { useWaitingCount } from '@/hooks/use-waiting-count';

/** Names the browser's tab after the screen in front. Doing so through `setOptions` would render every navigator again. */
export function BrowserTitle({ title }: { title: string }): null {
  const { t, digits } = useLanguage();
  const focused = useIsFocused();
  const waiting = useWaitingCount();
  const count = waiting > 0 ? `(${digits(String(waiting))}) ` : '';
  const words = [title, t('common.appName')].filter(Boolean).join(' · ');

  useEffect(() => {
    if (focused) document.title = count + words;
  }, [focused, count, words]);
  return null;
}
