import { fireEvent, screen } from '@testing-library/react-native';
import { createPage, renderScreen, StubFailure } from '@/testing';
import { CatalogueImportsScreen } from '../screens/CatalogueImportsScreen';

const FILE = {
  uri: 'file:///list.csv',
  name: 'list.csv',
  contentType: 'text/csv',
  size: 60_000_000,
};

function renderImports(routes = {}) {
  return renderScreen(<CatalogueImportsScreen />, {
    audience: 'operator',
    routes: { 'GET /operator/imports': createPage([]), ...routes },
    services: { documentPicker: { pickCsvFile: async () => FILE } },
  });
}

test('an empty history invites the first import', async () => {
  await renderImports();

  expect(
    await screen.findByText('Import your first price list'),
  ).toBeOnTheScreen();
});

test('an oversized file is refused without uploading it', async () => {
  const message = 'The file is larger than 50 MB.';
  const { services } = await renderImports({
    'POST /operator/imports': new StubFailure(422, { message }),
  });

  fireEvent.press(screen.getByText('Choose a CSV file'));

  await screen.findByText(message);
  expect(services.fileSystem.uploadFile).not.toHaveBeenCalled();
});
