import { useEffect, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';

/** Send is pinned, so whatever it complains of may be out of view. This brings it in, once it is drawn. */
export function useScrollTo() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const timesRef = useRef<View>(null);
  const [wanted, scrollTo] = useState<{ part: 'top' | 'times' }>();

  useEffect(() => {
    if (wanted?.part === 'top') scrollRef.current?.scrollTo({ y: 0 });
    if (wanted?.part === 'times' && contentRef.current) {
      timesRef.current?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y }),
      );
    }
  }, [wanted]);

  return { scrollRef, contentRef, timesRef, scrollTo };
}
