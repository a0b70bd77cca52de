import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import {
  buildProject,
  createPage,
  renderScreen,
  type StubRoutes,
} from '@/testing';
import { ClientDetailScreen } from '../screens/ClientDetailScreen';
import { ProjectFormScreen } from '../screens/ProjectFormScreen';
import { ProjectsScreen } from '../screens/ProjectsScreen';

const CLIENT = {
  id: 'client',
  name: 'Elena Soler',
  phone: '+34612345678',
  email: null,
};
const PROJECTS = [
  buildProject({ marginPct: '25.0' }),
  buildProject({
    id: 'loft',
    name: 'El Carmen loft',
    status: 'quoted',
    clientId: 'other',
  }),
];

function renderWithProjects(element: ReactElement, routes: StubRoutes = {}) {
  return renderScreen(element, {
    routes: {
      'GET /projects': createPage(PROJECTS),
      'GET /clients': createPage([CLIENT]),
      ...routes,
    },
  });
}

test('a card shows the margin, or a dash without income', async () => {
  await renderWithProjects(<ProjectsScreen />);

  expect(await screen.findByText('25.0%')).toBeOnTheScreen();
  expect(screen.getByText('—')).toBeOnTheScreen();
});

test('the status filter hides other projects', async () => {
  await renderWithProjects(<ProjectsScreen />);

  fireEvent.press(await screen.findByRole('radio', { name: 'Quoted' }));

  await waitFor(() =>
    expect(screen.queryByText('Ruzafa flat')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('El Carmen loft')).toBeOnTheScreen();
});

test('offline with nothing cached, the list says so', async () => {
  await renderScreen(<ProjectsScreen />, { isOnline: false });

  expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
});

test('a project needs a client', async () => {
  await renderWithProjects(<ProjectFormScreen route={{ params: undefined }} />);

  fireEvent.changeText(screen.getByLabelText('Project name'), 'Attic');
  fireEvent.press(screen.getByRole('button', { name: 'Create project' }));

  expect(
    await screen.findByText('Choose a client or add a new one.'),
  ).toBeOnTheScreen();
});

test('a full disk is reported and keeps the form', async () => {
  const { services } = await renderWithProjects(
    <ProjectFormScreen route={{ params: undefined }} />,
  );
  fireEvent.changeText(screen.getByLabelText('Project name'), 'Attic');
  fireEvent.press(screen.getByRole('button', { name: 'Client: Choose' }));
  fireEvent.press(await screen.findByText('Elena Soler'));
  services.keyValueStore.setItem = () =>
    Promise.reject(new Error('SQLITE_FULL'));

  fireEvent.press(screen.getByRole('button', { name: 'Create project' }));

  expect(await screen.findByText(/Free some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Attic');
});

test("a client's screen lists only their projects", async () => {
  await renderWithProjects(
    <ClientDetailScreen route={{ params: { clientId: CLIENT.id } }} />,
  );

  expect(await screen.findByText('Ruzafa flat')).toBeOnTheScreen();
  expect(screen.queryByText('El Carmen loft')).not.toBeOnTheScreen();
});
