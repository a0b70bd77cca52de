import { screen } from '@testing-library/react-native';
import { createPage, renderScreen } from '@/testing';
import { ImportIssuesScreen } from '../screens/ImportIssuesScreen';

test('a bad row is listed with its line number and reason', async () => {
  const issue = { line: 7, sku: 'BM-311', issue: 'The price is not a number.' };
  await renderScreen(
    <ImportIssuesScreen
      route={{ params: { importId: 'import', isHeading: false } }}
    />,
    {
      audience: 'operator',
      routes: { 'GET /operator/imports/import/issues': createPage([issue]) },
    },
  );

  expect(await screen.findByText(issue.issue)).toBeOnTheScreen();
  expect(screen.getByText('Line 7')).toBeOnTheScreen();
});
