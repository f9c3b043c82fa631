import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { type CameraAccess, requestCamera } from '@/services/device/camera';
import type { ScreenProps } from '@/services/navigation';

import { StaffGate } from '../staff-gate';
import { ScanResult, verdictOf } from './scan-result';
import { useTicketScan } from './use-ticket-scan';
import { Viewfinder } from './viewfinder';

export function ScanScreen(props: ScreenProps<'Scan'>): ReactElement {
  return (
    <StaffGate>
      <Scanner {...props} />
    </StaffGate>
  );
}

function Scanner({ navigation }: ScreenProps<'Scan'>): ReactElement {
  const { t } = useLanguage();
  const focused = useIsFocused();
  const [access, setAccess] = useState<CameraAccess | 'asking'>('asking');
  const { scan, handleSeen, check, reset } = useTicketScan();
  const result = scan?.booking || scan?.failure ? scan : null;

  useEffect(() => {
    if (access === 'asking')
      requestCamera().then(setAccess, () => setAccess('refused'));
  }, [access]);

  // Even when a link opened this screen, the way back is to the staff's side.
  const frame = {
    title: t('staff.scan.title'),
    onBack: () => navigation.popTo('Staff'),
  };

  if (access === 'refused' || access === 'blocked') {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="camera-off"
          title={t('staff.scan.refusedTitle')}
          message={t('staff.scan.refusedMessage')}
        >
          <Button
            icon="calendar"
            label={t('staff.scan.openAgenda')}
            onPress={() =>
              navigation.popTo('Staff', {
                screen: 'Agenda',
                params: { date: undefined },
              })
            }
          />
          {access === 'blocked' && (
            <Button
              variant="quiet"
              label={t('common.openSettings')}
              onPress={() => void Linking.openSettings()}
            />
          )}
          <Button
            variant="quiet"
            label={t('common.retry')}
            onPress={() => setAccess('asking')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const unanswered = result?.failure && !verdictOf(result.failure);
  return (
    <Screen
      {...frame}
      footer={
        result && (
          <>
            {unanswered && (
              <Button
                needsConnection
                icon="refresh-cw"
                label={t('common.retry')}
                onPress={() => check(result.payload)}
              />
            )}
            <Button
              variant={unanswered ? 'outline' : 'primary'}
              icon="maximize"
              label={t('staff.scan.next')}
              onPress={reset}
            />
          </>
        )
      }
    >
      {result && <ScanResult {...result} />}
      <Viewfinder
        on={access === 'granted' && focused}
        small={result !== null}
        onSeen={handleSeen}
        onFailed={() => setAccess('refused')}
      />
      {!result && (
        <Text variant="lead" align="center" role="status">
          {t(scan ? 'staff.scan.checking' : 'staff.scan.aim')}
        </Text>
      )}
    </Screen>
  );
}
