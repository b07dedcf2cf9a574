import type { IconName } from '@/components/ui/display/icon';

export type Role = 'primary' | 'coFront';

export const ROLE_ICONS: Record<Role, IconName> = { primary: 'person', coFront: 'people' };

export function roleOf({ isPrimary }: { isPrimary: boolean }): Role {
  return isPrimary ? 'primary' : 'coFront';
}
