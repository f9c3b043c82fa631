import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useDesktop } from '@/hooks/use-desktop';
import { useLanguage } from '@/hooks/use-language';
import { useUser } from '@/hooks/use-session';
import { useAppSelector } from '@/hooks/use-store';
import { selectVenueDraft } from '@/services/store/venue-draft';
import { colors, radius, sizes, space, tones } from '@/theme';

import { Columns } from './parts/columns';
import { SiteFrame } from './parts/site-frame';
import { useWords } from './use-words';

const BENEFITS = [
  ['found', 'map-pin'],
  ['control', 'check-circle'],
  ['calendar', 'moon'],
  ['door', 'maximize'],
] as const;

export function Landing({ onStart }: { onStart(): void }): ReactElement {
  const { t } = useLanguage();
  const w = useWords();
  const navigation = useNavigation();
  const desktop = useDesktop();
  const user = useUser();
  const draft = useAppSelector(selectVenueDraft);

  return (
    <SiteFrame
      title={desktop ? `${t('common.appName')} · ${w('name')}` : w('name')}
      documentTitle={w('name')}
    >
      <Stack
        gap="xl"
        align="center"
        style={[styles.hero, desktop && styles.heroWide]}
      >
        <Text
          variant={desktop ? 'display' : 'title'}
          color={colors.onAccent}
          align="center"
          role="heading"
          aria-level={2}
          style={styles.headline}
        >
          {w('landing.title')}
        </Text>
        <Text
          variant="lead"
          color={tones.green.tint}
          align="center"
          style={styles.lead}
        >
          {w('landing.lead')}
        </Text>
        <Button
          size="large"
          variant="tinted"
          label={w(draft ? 'landing.resume' : 'landing.start')}
          style={styles.start}
          onPress={onStart}
        />
      </Stack>

      <Columns narrowest={220}>
        {BENEFITS.map(([benefit, icon]) => (
          <Card key={benefit} style={styles.benefit}>
            <IconTile icon={icon} />
            <Text variant="cardTitle" role="heading" aria-level={3}>
              {w(`landing.benefits.${benefit}.title`)}
            </Text>
            <Text>{w(`landing.benefits.${benefit}.text`)}</Text>
          </Card>
        ))}
      </Columns>

      <Row wrap justify="center">
        {!user && (
          <Button
            variant="quiet"
            icon="log-in"
            label={w('landing.signIn')}
            onPress={onStart}
          />
        )}
        <Button
          variant="quiet"
          icon="smartphone"
          label={w('landing.browse')}
          onPress={() => navigation.navigate('Customer', { screen: 'Home' })}
        />
      </Row>
    </SiteFrame>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: tones.green.color,
  },
  heroWide: { paddingVertical: 2 * space.xxl },
  headline: { width: '100%', maxWidth: 720 },
  lead: { width: '100%', maxWidth: sizes.column },
  start: { paddingHorizontal: space.xxl },
  benefit: { flexGrow: 1 },
});
