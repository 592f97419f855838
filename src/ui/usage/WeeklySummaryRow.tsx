import type { ReactNode } from 'react';

export function WeeklySummaryRow(): ReactNode {
  return null;
}
