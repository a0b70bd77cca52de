import type { Account, Schemas } from './Account';
import { createSentBudget } from './budgets';
import { createSharedProject } from './factories';

/** One line of 1.1 m² for each m², at 40.00. */
export function createFloorEstimate(contractor: Account) {
  return contractor.post<Schemas['EstimateResponse']>('/estimates', {
    name: 'Tiled floor',
    lines: [
      {
        description: 'Floor tile',
        unit: 'm2',
        qtyPerM2: '1.1',
        unitPrice: '40',
      },
    ],
  });
}

/** A project whose approved budget has 10 of each of the catalogue's first four products. */
export async function createProjectToSupply() {
  const { contractor, client, project } = await createSharedProject();
  const { items } =
    await contractor.get<Schemas['ProductSearchPage']>('/products');
  const lines = items.slice(0, 4).map(({ id, name, unit }) => ({
    productId: id,
    description: name,
    unit,
    qty: '10',
  }));
  const budget = await createSentBudget(contractor, project.id, lines);
  await client.post(`/portal/budgets/${budget.id}/approve`);
  return { contractor, project };
}
