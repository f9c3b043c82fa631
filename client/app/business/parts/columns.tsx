import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/layout';
import { textLength } from '@/services/device/fonts';

interface ColumnsProps {
  /** A column that would be narrower than this moves to the next line. */
  narrowest?: number;
  children: ReactNode;
}

/** Side by side on a desktop, and one under the other on a phone. */
export function Columns({
  narrowest = 240,
  children,
}: ColumnsProps): ReactElement {
  const column = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textLength(narrowest),
  };
  return (
    <Row wrap gap="lg" align="stretch">
      {Children.map(
        children,
        (child) => child && <View style={column}>{child}</View>,
      )}
    </Row>
  );
}
