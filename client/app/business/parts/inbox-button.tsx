import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';

import { useWords } from '../use-words';

export function InboxButton(): ReactElement {
  const w = useWords();
  const navigation = useNavigation();
  return (
    <Button
      icon="inbox"
      label={w('inbox')}
      onPress={() => navigation.navigate('Staff', { screen: 'Inbox' })}
    />
  );
}
