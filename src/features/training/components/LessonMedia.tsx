import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { MediaImage, MediaViewer } from '@/features/media';
import type { Lesson } from '../api';

/** Keeps a portrait picture from filling the screen. */
const MIN_ASPECT_RATIO = 1;

/** The video and then the images, at full width. Each opens the viewer. */
export function LessonMedia({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const items = lesson.video ? [lesson.video, ...lesson.images] : lesson.images;

  return (
    <>
      {items.map((media, index) => (
        <Pressable
          key={media.id}
          role="button"
          aria-label={t(`media.item.${media.type}`, {
            number: index + 1,
            count: items.length,
          })}
          onPress={() => setOpenIndex(index)}
          className="overflow-hidden rounded-2xl border border-border active:opacity-70"
          style={{
            aspectRatio: Math.max(media.width / media.height, MIN_ASPECT_RATIO),
          }}
        >
          <MediaImage media={media} className="flex-1" />
        </Pressable>
      ))}
      {openIndex !== null && (
        <MediaViewer
          items={items}
          initialIndex={openIndex}
          title={lesson.title}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
