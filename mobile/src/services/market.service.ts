import type { Category } from '@hiring/domain/roles';
import type { Localities, PayAsks } from '@hiring/domain/schemas/market';
import { request } from './http';

export function fetchPayAsks(category: Category | null, cityId: string): Promise<PayAsks> {
  return request('GET', '/pay-asks', { query: { category, cityId } });
}

export function fetchLocalities(cityId: string, q: string): Promise<Localities> {
  return request('GET', '/localities', { query: { cityId, q } });
}
