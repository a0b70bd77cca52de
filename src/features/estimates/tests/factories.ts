import type { Estimate, EstimateLine } from '../api';

/** 1.1 m² of tile for each m², at 40.00. */
export function buildLine(fields: Partial<EstimateLine> = {}): EstimateLine {
  return {
    chapter: 'Tiling',
    productId: null,
    product: null,
    supplierName: null,
    cataloguePrice: null,
    description: 'Floor tile',
    unit: 'm2',
    qtyPerM2: '1.100',
    fixedQty: null,
    unitPrice: '40.00',
    unitCost: null,
    ...fields,
  };
}

export const TOILET_LINE = buildLine({
  chapter: 'Fittings',
  description: 'Toilet',
  unit: 'ud',
  qtyPerM2: null,
  fixedQty: '1.000',
  unitPrice: '310.00',
});

export function buildEstimate(fields: Partial<Estimate> = {}): Estimate {
  return {
    id: 'bathroom',
    name: 'Bathroom',
    isExample: false,
    lines: [buildLine(), TOILET_LINE],
    createdAt: '2027-01-10T10:00:00Z',
    ...fields,
  };
}
