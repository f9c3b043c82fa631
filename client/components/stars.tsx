import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { useLanguage } from '@/hooks/use-language';
import { colors } from '@/theme';

import { Row } from './layout';

// Feather's star has no filled form.
const STAR_POINTS =
  '12,2 15.1,8.3 22,9.3 17,14.1 18.2,21 12,17.8 5.8,21 7,14.1 2,9.3 8.9,8.3';

export function Star({
  filled = true,
  size = 14,
}: {
  filled?: boolean;
  size?: number;
}): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Polygon
          points={STAR_POINTS}
          fill={filled ? colors.star : 'none'}
          stroke={colors.star}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export function Stars({
  rating,
  size,
}: {
  rating: number;
  size?: number;
}): ReactElement {
  const { t } = useLanguage();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('common.rating', { stars: Number(rating.toFixed(1)) })}
      gap="xs"
    >
      {[1, 2, 3, 4, 5].map((star) => (
        <Star key={star} filled={star <= Math.round(rating)} size={size} />
      ))}
    </Row>
  );
}
