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
  title,
}: {
  unsent: boolean;
  /** The question, for a form that is saved and not sent. */
  title?: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsent, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <DiscardDialog
      title={title}
      onStay={() => setLeaving(null)}
      onDiscard={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
    />
  );
}

export function DiscardDialog({
  title,
  onStay,
  onDiscard,
}: {
  title?: string;
  onStay(): void;
  onDiscard(): void;
}): ReactElement {
  const { t } = useLanguage();
  return (
    <Dialog
      title={title ?? t('common.leave.title')}
      onClose={onStay}
      footer={
        <>
          <Button
            grow
            variant="outline"
            label={t('common.leave.stay')}
            onPress={onStay}
          />
          <Button
            grow
            variant="danger"
            label={t('common.leave.discard')}
            onPress={onDiscard}
          />
        </>
      }
    >
      <Text>{t('common.leave.message')}</Text>
    </Dialog>
  );
}
