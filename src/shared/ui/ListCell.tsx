import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** FlashList throws if a cell reports its layout after the list has shrunk, so a late report is dropped. */
export function ListCell({
  onLayout,
  index: _index,
  ...props
}: ViewProps & { index: number }) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={event => onLayoutRef.current?.(event)} />;
}
