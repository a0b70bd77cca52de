import { View } from 'react-native';
import type { Media } from '../types';
import { MediaTile } from './MediaTile';

const MAX_TILE_COUNT = 3;

type Props = { items: Media[]; onPress: (index: number) => void };

/** One or two items share a row. Of more, the first is large and the third counts the rest. */
export function MediaGrid({ items, onPress }: Props) {
  const [firstTile, ...otherTiles] = items
    .slice(0, MAX_TILE_COUNT)
    .map((media, index) => (
      <MediaTile
        key={index}
        {...{ media, index, onPress }}
        count={items.length}
        hiddenCount={
          index === MAX_TILE_COUNT - 1 ? items.length - MAX_TILE_COUNT : 0
        }
        className="flex-1"
      />
    ));
  if (!firstTile) {
    return null;
  }
  return (
    <View
      className="flex-row gap-1"
      style={{ aspectRatio: items.length === 2 ? 2.3 : 1.8 }}
    >
      <View style={{ flex: otherTiles.length === 2 ? 2 : 1 }}>{firstTile}</View>
      {otherTiles.length > 0 && (
        <View className="flex-1 gap-1">{otherTiles}</View>
      )}
    </View>
  );
}
