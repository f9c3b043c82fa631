import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useLanguage } from '@/hooks/use-language';

import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';

/** While there is unsent text, asks before the screen is left. */
export function LeaveGuard({
  unsent,
}: {
  unsent: boolean;
}): ReactElement | null {
  const { t } = useLanguage();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsent, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  const handleStay = (): void => setLeaving(null);
  return (
    <Dialog
      title={t('common.leave.title')}
      onClose={handleStay}
      footer={
        <>
          <Button
            grow
            variant="outline"
            label={t('common.leave.stay')}
            onPress={handleStay}
          />
          <Button
            grow
            variant="danger"
            label={t('common.leave.discard')}
            onPress={() => {
              setLeaving(null);
              navigation.dispatch(leaving);
            }}
          />
        </>
      }
    >
      <Text>{t('common.leave.message')}</Text>
    </Dialog>
  );
}
