import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { textLength } from '@/services/device/fonts';
import { lineSpacing, typeScale } from '@/theme';

import { Icon, type IconName } from './icon';
import { Row } from './layout';

interface IconRowProps {
  icon: IconName;
  color?: string;
  children: ReactNode;
}

/** A small icon beside the first line of whatever follows it. */
export function IconRow({ icon, color, children }: IconRowProps): ReactElement {
  const { locale } = useLanguage();
  return (
    <Row align="flex-start">
      <View
        style={[
          styles.icon,
          { height: textLength(typeScale.body.size * lineSpacing[locale]) },
        ]}
      >
        <Icon name={icon} size={16} color={color} />
      </View>
      <View style={styles.content}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { justifyContent: 'center' },
  content: { flex: 1 },
});
