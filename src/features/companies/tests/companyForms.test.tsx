import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen, StubFailure, type StubRequest } from '@/testing';
import { CompanyDetailsSheet } from '../components/CompanyDetailsSheet';
import { CompanyProfileScreen } from '../screens/CompanyProfileScreen';
import { buildCompany } from './factories';

const findUpdate = (requests: StubRequest[]) =>
  requests.find(({ route }) => route === 'PUT /company')?.body;

describe('the profile', () => {
  function renderProfile(updateResult: object = buildCompany()) {
    return renderScreen(<CompanyProfileScreen />, {
      routes: { 'GET /company': buildCompany(), 'PUT /company': updateResult },
    });
  }

  test('shows the IBAN in groups of four', async () => {
    await renderProfile();

    expect(await screen.findByLabelText('IBAN')).toHaveDisplayValue(
      'ES91 2100 0418 4502 0005 1332',
    );
  });

  test('saves an emptied detail as null, and a VAT rate typed with a comma', async () => {
    const { requests } = await renderProfile();

    fireEvent.changeText(await screen.findByLabelText('IBAN'), ' ');
    fireEvent.changeText(screen.getByLabelText('Default VAT'), '9,5');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Company profile saved')).toBeOnTheScreen();
    expect(findUpdate(requests)).toMatchObject({
      iban: null,
      defaultVatPct: '9.50',
    });
  });

  test('shows a refused tax ID beside its field and keeps it', async () => {
    await renderProfile(
      new StubFailure(422, { fieldErrors: { taxId: 'Wrong check digit.' } }),
    );

    fireEvent.changeText(await screen.findByLabelText('Tax ID'), 'B12345675');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Wrong check digit.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tax ID')).toHaveDisplayValue('B12345675');
  });

  test('offers the standard terms only while the terms are empty', async () => {
    await renderProfile();
    const button = { name: 'Start from standard terms' };
    fireEvent.changeText(await screen.findByLabelText('Terms'), '');

    fireEvent.press(await screen.findByRole('button', button));

    await waitFor(() =>
      expect(screen.getByLabelText('Terms')).toHaveDisplayValue(
        /^The price covers only/,
      ),
    );
    expect(screen.queryByRole('button', button)).not.toBeOnTheScreen();
  });

  test('cannot be saved offline', async () => {
    const { setIsOnline } = await renderProfile();
    await screen.findByLabelText('IBAN');

    await setIsOnline(false);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('the missing details sheet', () => {
  const onSaved = jest.fn();
  beforeEach(() => onSaved.mockClear());

  async function renderSheet() {
    const result = await renderScreen(
      <CompanyDetailsSheet
        requiredFields={['taxId', 'address']}
        onSaved={onSaved}
        onClose={jest.fn()}
      />,
      {
        routes: {
          'GET /company': buildCompany({ taxId: null, iban: null }),
          'PUT /company': buildCompany(),
        },
      },
    );
    await screen.findByLabelText('Tax ID');
    return result;
  }

  test('asks only for required details that are missing', async () => {
    await renderSheet();

    expect(screen.queryByLabelText('Address')).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('IBAN')).not.toBeOnTheScreen();
  });

  test('refuses an empty detail', async () => {
    await renderSheet();

    fireEvent.press(screen.getByRole('button', { name: 'Save and continue' }));

    expect(
      await screen.findByText('This field is required.'),
    ).toBeOnTheScreen();
    expect(onSaved).not.toHaveBeenCalled();
  });

  test('saves the detail and keeps the rest of the profile', async () => {
    const { requests } = await renderSheet();

    fireEvent.changeText(screen.getByLabelText('Tax ID'), 'B12345674');
    fireEvent.press(screen.getByRole('button', { name: 'Save and continue' }));

    await waitFor(() => expect(onSaved).toHaveBeenCalled());
    expect(findUpdate(requests)).toMatchObject({
      taxId: 'B12345674',
      phone: '+34963000000',
      iban: null,
    });
  });
});
