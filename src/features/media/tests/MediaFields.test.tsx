import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import type { MediaPicker } from '@/shared/ports';
import { renderScreen } from '@/testing';
import { type FormMedia, MediaListField, PhotoField } from '..';
import { buildMedia, buildPickedMedia, createPicker } from './factories';

function ListForm({ initialCount }: { initialCount: number }) {
  const [items, setItems] = useState<FormMedia[]>(() =>
    Array.from({ length: initialCount }, (_, index) => buildMedia(`${index}`)),
  );
  return (
    <MediaListField
      label="Photos"
      kind="any"
      maxCount={10}
      value={items}
      onChange={setItems}
    />
  );
}

function PhotoForm() {
  const [photo, setPhoto] = useState<FormMedia | null>(null);
  return <PhotoField label="Receipt" value={photo} onChange={setPhoto} />;
}

function renderList(mediaPicker: MediaPicker, initialCount = 0) {
  return renderScreen(<ListForm initialCount={initialCount} />, {
    services: { mediaPicker },
  });
}

function createRefusingPicker(status: 'denied' | 'blocked' | 'unavailable') {
  return createPicker(undefined, {
    captureWithCamera: async () => ({ status }),
  });
}

const findButton = (name: string) => screen.findByRole('button', { name });

async function pressButton(name: string) {
  const button = await findButton(name);
  await act(async () => fireEvent.press(button));
}

test.each(['denied', 'blocked', 'unavailable'] as const)(
  'a camera that is %s offers the gallery',
  async status => {
    await renderList(createRefusingPicker(status));

    await pressButton('Take photo');
    await pressButton('Choose from gallery');

    expect(await findButton('Photo 1 of 1')).toBeOnTheScreen();
  },
);

test("a blocked camera opens the phone's settings", async () => {
  const picker = createRefusingPicker('blocked');
  await renderList(picker);

  await pressButton('Take photo');
  await pressButton('Open settings');

  expect(picker.openPermissionSettings).toHaveBeenCalled();
});

test('a full field states its limit instead of opening the camera', async () => {
  const picker = createPicker();
  await renderList(picker, 10);

  await pressButton('Take photo');

  expect(await screen.findByText(/The limit is 10/)).toBeOnTheScreen();
  expect(picker.captureWithCamera).not.toHaveBeenCalled();
});

test('the gallery takes only as many items as still fit', async () => {
  const picker = createPicker();
  await renderList(picker, 7);

  await pressButton('Gallery');

  await findButton('Photo 8 of 8');
  expect(picker.pickFromGallery).toHaveBeenCalledWith({
    maxCount: 3,
    shouldIncludeVideos: true,
  });
});

test('a video over 60 seconds is refused, and the rest are added', async () => {
  const videos = [61, 60.4].map(durationSeconds =>
    buildPickedMedia({ type: 'video', durationSeconds }),
  );
  await renderList(createPicker(videos));

  await pressButton('Gallery');

  expect(await screen.findByText(/up to 60 seconds/)).toBeOnTheScreen();
  expect(await findButton('Video 1 of 1')).toHaveTextContent('1:00');
});

test('an unreadable file shows an error', async () => {
  const pickFromGallery = async () => ({ status: 'failed' }) as const;
  await renderList(createPicker([], { pickFromGallery }));

  await pressButton('Gallery');

  expect(await screen.findByText(/could not read/)).toBeOnTheScreen();
});

test('a single photo can be taken and removed', async () => {
  await renderScreen(<PhotoForm />, {
    services: { mediaPicker: createPicker() },
  });

  await pressButton('Take photo');
  await pressButton('Remove photo');

  expect(await findButton('Take photo')).toBeOnTheScreen();
});
