import type { Category } from '@hiring/domain/roles';
import type { IconName } from '@/components/ui/Icon';

export const ROLE_ICONS: Record<Category, IconName> = {
  helper: 'hand-left-outline',
  delivery: 'bicycle-outline',
  driver: 'car-outline',
  cleaning: 'sparkles-outline',
  cooking: 'restaurant-outline',
  security_guard: 'shield-checkmark-outline',
  construction: 'hammer-outline',
  warehouse: 'cube-outline',
  factory: 'cog-outline',
  shop_work: 'storefront-outline',
  office_work: 'briefcase-outline',
  other: 'ellipsis-horizontal',
};
