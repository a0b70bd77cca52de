import type { Schemas } from '@/shared/infrastructure/api';
import type { LocalFile } from '@/shared/ports';

/** A photo or video. Until its record is confirmed, `url` is the URI of a file on the phone. */
export type Media = Schemas['MediaResponse'];

/** The value of a media field. Only an item that was picked in this form has a `file`. */
export type FormMedia = Media & { file?: LocalFile };

export type MediaKind = Media['type'] | 'any';
