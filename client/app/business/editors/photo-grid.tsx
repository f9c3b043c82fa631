import { type CSSProperties, type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { colors, radius, space } from '@/theme';

import { useWords } from '../use-words';

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** Fills its parent with a photo from the server or from the owner's device. */
export function Picture({ source }: { source: string | File }): ReactElement {
  const show = useCallback(
    (image: HTMLImageElement) => {
      const url =
        typeof source === 'string' ? source : URL.createObjectURL(source);
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [source],
  );
  return <img ref={show} alt="" style={FILL} />;
}

interface PhotoGridProps {
  photos: { id: string; source: string | File }[];
  onRemove(id: string): void;
}

export function PhotoGrid({
  photos,
  onRemove,
}: PhotoGridProps): ReactElement | null {
  const w = useWords();
  if (photos.length === 0) return null;
  return (
    <Row wrap gap="md">
      {photos.map(({ id, source }, index) => (
        <View key={id} style={styles.tile}>
          <Picture source={source} />
          <IconButton
            icon="trash-2"
            label={w('removeNamed', {
              name: w('photos.numbered', { number: index + 1 }),
            })}
            style={styles.remove}
            onPress={() => onRemove(id)}
          />
          {index === 0 && (
            <View style={styles.cover}>
              <Tag tone="green" label={w('photos.cover')} />
            </View>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 150,
    height: 150,
    overflow: 'hidden',
    justifyContent: 'space-between',
    borderRadius: radius.default,
    backgroundColor: colors.disabled,
  },
  remove: {
    alignSelf: 'flex-end',
    margin: space.xs,
    backgroundColor: colors.page,
  },
  cover: { margin: space.sm },
});
