import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from '@/shared/ui';
import { renderScreen } from '@/testing';
import { createMemoryServices } from '@/testing/memoryServices';
import { MediaGrid, MediaImage, MediaViewer } from '..';
import type { Media } from '../types';
import { buildMedia } from './factories';

const VIDEO = buildMedia('video', { type: 'video', durationSeconds: 12 });

/** Shows `first`, and `second` after its button is pressed. */
function ChangingImage({ first, second }: Record<'first' | 'second', Media>) {
  const [media, setMedia] = useState(first);
  return (
    <>
      <MediaImage media={media} />
      <Button label="Change" onPress={() => setMedia(second)} />
    </>
  );
}

async function renderChangingImage(second: Media, getCachedFile: jest.Mock) {
  const { fileSystem } = createMemoryServices(true).services;
  await renderScreen(
    <ChangingImage first={buildMedia('a')} second={second} />,
    { services: { fileSystem: { ...fileSystem, getCachedFile } } },
  );
  await act(async () => fireEvent.press(screen.getByText('Change')));
  const image = await screen.findByTestId('media-image', {
    includeHiddenElements: true,
  });
  return image.props.source.uri;
}

async function renderViewer(items: Media[]) {
  await renderScreen(<MediaViewer items={items} onClose={() => {}} />);
  const event = { nativeEvent: { layout: { width: 390, height: 600 } } };
  const viewport = screen.getByTestId('media-viewport');
  await act(async () => fireEvent(viewport, 'layout', event));
}

test('an image keeps its cache key when its URL is signed again', async () => {
  const getCachedFile = jest.fn(async (cacheKey: string) => cacheKey);
  const thumbnailUrl = 'https://storage.test/a/thumbnail?signature=2';

  await renderChangingImage(buildMedia('a', { thumbnailUrl }), getCachedFile);

  expect(getCachedFile.mock.calls.map(([cacheKey]) => cacheKey)).toEqual([
    'a/thumbnail',
    'a/thumbnail',
  ]);
});

test('an image that failed loads from its next URL', async () => {
  const getCachedFile = jest
    .fn(async () => 'file:///cache/a')
    .mockRejectedValueOnce(new Error('403'));
  const thumbnailUrl = 'https://storage.test/a/thumbnail?signature=2';

  const media = buildMedia('a', { thumbnailUrl });

  expect(await renderChangingImage(media, getCachedFile)).toBe(
    'file:///cache/a',
  );
});

test('a recycled image shows its new media', async () => {
  const getCachedFile = jest.fn(async (cacheKey: string) => cacheKey);

  expect(await renderChangingImage(buildMedia('b'), getCachedFile)).toBe(
    'b/thumbnail',
  );
});

test('a grid counts the items that have no tile', async () => {
  const items = ['a', 'b', 'c', 'd', 'e'].map(id => buildMedia(id));

  await renderScreen(<MediaGrid items={items} onPress={() => {}} />);

  expect(
    await screen.findByRole('button', { name: 'Photo 3 of 5' }),
  ).toHaveTextContent('+2');
});

test('a video plays only while it is the current page', async () => {
  await renderViewer([buildMedia('a'), VIDEO]);
  expect(screen.queryByTestId('video-player')).not.toBeOnTheScreen();

  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Next' })),
  );

  expect(await screen.findByTestId('video-player')).toHaveProp(
    'uri',
    VIDEO.url,
  );
});

test('a video that fails can be tried again', async () => {
  await renderViewer([VIDEO]);

  fireEvent(screen.getByTestId('video-player'), 'error');
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByTestId('video-player')).toBeOnTheScreen();
});
