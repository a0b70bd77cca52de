import type { MoneyTotals } from '@/features/moneyEntries';
import type { Dashboard } from '../api';

export const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

export const TOTALS: MoneyTotals = {
  income: '38400.00',
  expenses: '27264.00',
  margin: '11136.00',
  marginPct: '29.0',
  netMargin: '7800.00',
  netMarginPct: '24.6',
};

export function buildDashboard(fields: Partial<Dashboard> = {}): Dashboard {
  return {
    companyName: 'Reformas Albiol',
    projectCount: 9,
    activeProjectCount: 6,
    period: JANUARY,
    totals: TOTALS,
    months: [
      { startDate: '2026-11-01', totals: { ...TOTALS, marginPct: '-12.5' } },
      { startDate: '2026-12-01', totals: { ...TOTALS, marginPct: null } },
      { startDate: '2027-01-01', totals: TOTALS },
    ],
    pendingApprovals: [],
    receivables: {
      unpaidAmount: '0.00',
      requestedAmount: '0.00',
      projects: [],
    },
    ...fields,
  };
}
