import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useDesktop } from '@/hooks/use-desktop';
import { useLanguage } from '@/hooks/use-language';
import { colors, space, tones } from '@/theme';

import { SiteFrame } from '../parts/site-frame';
import { useWords } from '../use-words';

const STEPS = ['details', 'hours', 'services', 'preview'] as const;

export interface StepProps {
  onBack(): void;
  onNext(): void;
}

interface StepPageProps extends StepProps {
  step: (typeof STEPS)[number];
  busy?: boolean;
  children: ReactNode;
}

/** Each step starts a keyboard and a screen reader at its heading. */
const takeFocus = (heading: View | null): void => heading?.focus();

export function StepPage({
  step,
  busy,
  onBack,
  onNext,
  children,
}: StepPageProps): ReactElement {
  const { t } = useLanguage();
  const w = useWords();
  const desktop = useDesktop();
  const reached = STEPS.indexOf(step);
  const isLast = reached === STEPS.length - 1;

  const buttons = (
    <Row justify="space-between" style={styles.column}>
      {desktop && (
        <Button variant="outline" label={t('common.back')} onPress={onBack} />
      )}
      <Button
        grow={!desktop}
        label={w(isLast ? 'wizard.publish' : 'wizard.next')}
        busy={busy}
        needsConnection={isLast}
        style={desktop && styles.next}
        onPress={onNext}
      />
    </Row>
  );

  return (
    <SiteFrame grey title={w('wizard.title')} onBack={onBack} footer={buttons}>
      <Stack gap="lg" style={styles.column}>
        <Stack gap="sm" align="center">
          <Text variant="caption">
            {w('wizard.step', { step: reached + 1, total: STEPS.length })}
          </Text>
          <Row>
            {STEPS.map((name, index) => (
              <View
                key={name}
                style={[
                  styles.dot,
                  index <= reached && styles.dotReached,
                  index === reached && styles.dotActive,
                ]}
              />
            ))}
          </Row>
        </Stack>
        <View ref={takeFocus} tabIndex={-1} style={styles.heading}>
          <Text variant="title" role="heading" aria-level={2}>
            {w(`wizard.${step}.title`)}
          </Text>
          <Text variant="lead">{w(`wizard.${step}.lead`)}</Text>
        </View>
        {children}
      </Stack>
    </SiteFrame>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 780, alignSelf: 'center' },
  heading: { gap: space.xs, outlineStyle: 'solid', outlineWidth: 0 },
  next: { minWidth: 200 },
  dot: {
    width: space.md,
    height: space.md,
    borderRadius: space.md,
    backgroundColor: colors.border,
  },
  dotReached: { backgroundColor: tones.green.color },
  dotActive: { width: space.xxl },
});
