import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { CityPicker } from '@/components/city-picker';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useLanguage } from '@/hooks/use-language';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import {
  cityChosen,
  findDevice,
  locatingDismissed,
  selectOrigin,
} from '@/services/store/place';
import { radius, space, tones } from '@/theme';

/** Says where distances are measured from, and changes it. */
export function LocationBar(): ReactElement {
  const { t, locale } = useLanguage();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const { city } = useAppSelector(selectOrigin);
  const status = useAppSelector((state) => state.locating);
  const followsDevice = useAppSelector(
    ({ place }) => place.source === 'device',
  );
  const [picking, setPicking] = useState(false);

  // Once each launch, as the person may have moved since the last.
  useEffect(() => {
    if (focused && followsDevice && status === 'idle')
      void dispatch(findDevice());
  }, [focused, followsDevice, status, dispatch]);

  const refused = status === 'denied' || status === 'declined';
  const place = city?.name[locale] ?? t('browse.myLocation');

  function handleLocate(): void {
    setPicking(false);
    void dispatch(findDevice());
  }

  return (
    <>
      {status === 'unavailable' ? (
        <Notice icon="navigation" message={t('browse.noFix')}>
          <Row wrap>
            <Button
              grow
              variant="outline"
              size="small"
              label={t('common.retry')}
              onPress={handleLocate}
            />
            <Button
              grow
              variant="outline"
              size="small"
              label={t('places.chooseCity')}
              onPress={() => setPicking(true)}
            />
          </Row>
        </Notice>
      ) : (
        <Touchable style={styles.bar} onPress={() => setPicking(true)}>
          <Icon
            name={city ? 'map-pin' : 'navigation'}
            size={16}
            color={tones.blue.color}
          />
          <Text variant="label" color={tones.blue.color} style={styles.place}>
            {status === 'locating' ? t('browse.locating') : place}
          </Text>
          <Text color={tones.blue.color} style={styles.change}>
            {t('browse.change')}
          </Text>
        </Touchable>
      )}

      {focused && (picking || refused) && (
        <CityPicker
          selectedId={refused ? undefined : city?.id}
          onChoose={({ id }) => {
            setPicking(false);
            dispatch(cityChosen(id));
          }}
          onClose={() => {
            setPicking(false);
            if (refused) dispatch(locatingDismissed());
          }}
        >
          {status === 'denied' && (
            <Notice tone="neutral" message={t('browse.denied')}>
              {Platform.OS !== 'web' && (
                <Button
                  variant="outline"
                  size="small"
                  label={t('common.openSettings')}
                  onPress={() => Linking.openSettings()}
                />
              )}
            </Notice>
          )}
          <Button
            variant="tinted"
            icon="navigation"
            label={t('browse.useMyLocation')}
            onPress={handleLocate}
          />
        </CityPicker>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.default,
    backgroundColor: tones.blue.tint,
  },
  place: { flexGrow: 1 },
  change: { flexShrink: 0 },
});
