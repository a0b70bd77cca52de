import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { formatPhone } from '@/shared/domain/phone';
import {
  allowEmpty,
  createRequiredTextSchema,
  emailSchema,
  phoneSchema,
  useZodForm,
} from '@/shared/forms';
import { useRecordWriter } from '@/shared/infrastructure/queue';
import { type Client, clientResource } from '../api';

const clientSchema = z.object({
  name: createRequiredTextSchema(),
  phone: phoneSchema,
  email: allowEmpty(emailSchema),
});

/** Edits `client`, or creates one if it is undefined. */
export function useClientForm(
  client: Client | undefined,
  onSaved: (client: Client) => void,
) {
  const { createRecord, updateRecord } = useRecordWriter(clientResource);
  const defaultValues = {
    name: client?.name ?? '',
    phone: formatPhone(client?.phone ?? ''),
    email: client?.email ?? '',
  };

  return useZodForm(clientSchema, defaultValues, async values => {
    const savedClient: Client = {
      id: createUuid(),
      userId: null,
      createdAt: new Date().toISOString(),
      ...client,
      ...values,
    };
    await (client ? updateRecord : createRecord)(savedClient);
    onSaved(savedClient);
  });
}
