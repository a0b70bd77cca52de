import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoField } from '@/features/media';
import {
  FormChoiceField,
  FormDecimalField,
  FormScreen,
  FormTextField,
} from '@/shared/forms';
import { FormFallback } from '@/shared/forms/FormFallback';
import { useStackNavigation } from '@/shared/navigation';
import { Notice, SectionTitle, showToast } from '@/shared/ui';
import type { Company } from '../api';
import { CompanyDetailField } from '../components/CompanyDetailField';
import { listTimeZoneOptions } from '../domain/timeZones';
import { useCompany } from '../hooks/useCompany';
import { useProfileForm } from '../hooks/useProfileForm';

function ProfileForm({ company }: { company: Company }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const controller = useProfileForm(company, () => {
    navigation.goBack();
    showToast(t('companies.saved'));
  });
  const { form } = controller;

  return (
    <FormScreen
      controller={controller}
      title={t('companies.title')}
      subtitle={t('companies.subtitle')}
      submitLabel={t('common.save')}
      needsConnection
    >
      <Controller
        control={form.control}
        name="logo"
        render={({ field }) => (
          <PhotoField
            label={t('companies.logo')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        form={form}
        name="name"
        label={t('companies.name')}
        autoComplete="organization"
        autoCapitalize="words"
        nextField="taxId"
      />
      <View className="flex-row gap-3">
        <CompanyDetailField
          form={form}
          name="taxId"
          nextField="phone"
          className="flex-1"
        />
        <CompanyDetailField
          form={form}
          name="phone"
          nextField="address"
          className="flex-1"
        />
      </View>
      <CompanyDetailField form={form} name="address" nextField="iban" />

      <SectionTitle title={t('companies.sections.money')} />
      <CompanyDetailField form={form} name="iban" nextField="defaultVatPct" />
      <FormDecimalField
        form={form}
        name="defaultVatPct"
        label={t('companies.defaultVat')}
        hint={t('companies.defaultVatHint')}
        suffix="%"
      />

      <SectionTitle title={t('companies.sections.documents')} />
      <CompanyDetailField form={form} name="terms" />
      <FormChoiceField
        form={form}
        name="timeZone"
        label={t('companies.timeZone')}
        hint={t('companies.timeZoneHint')}
        options={listTimeZoneOptions(company.timeZone)}
      />
      <Notice tone="neutral" message={t('companies.sentBudgetsHint')} />
    </FormScreen>
  );
}

export function CompanyProfileScreen() {
  const { t } = useTranslation();
  const query = useCompany();
  return query.data ? (
    <ProfileForm company={query.data} />
  ) : (
    <FormFallback title={t('companies.title')} query={query} />
  );
}
