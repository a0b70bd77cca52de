import { fireEvent, render, screen } from '@testing-library/react-native';
import { VideoPlayer } from '../VideoPlayer';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual<object>('./memoryFileSystem'),
);
jest.mock('react-native-video', () => 'Video');

function renderPlayer(uri: string, onError = jest.fn()) {
  render(
    <VideoPlayer
      uri={uri}
      isPaused
      accessibilityLabel="Tiling"
      onError={onError}
    />,
  );
  return screen.getByLabelText('Tiling');
}

it('plays a persisted file from the current container', () => {
  expect(renderPlayer('~/Documents/uploads/a.mp4')).toHaveProp('source', {
    uri: 'file:///container/Documents/uploads/a.mp4',
  });
});

it('reports a playback error', () => {
  const onError = jest.fn();
  fireEvent(renderPlayer('https://files.example.com/a.mp4', onError), 'error', {
    error: { code: -11800 },
  });
  expect(onError).toHaveBeenCalledWith();
});
