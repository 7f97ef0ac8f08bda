import type { Category } from '@hiring/domain/roles';
import type { JobStatus } from '@hiring/domain/status';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { ROLE_ICONS } from './role-icons';
import { StatusBadge } from './StatusBadge';

interface Props {
  category: Category | null;
  title: string;
  subline: string;
  status: JobStatus;
}

/** What the card of a job and of a draft share. */
export function CardTop({ category, title, subline, status }: Props): ReactElement {
  return (
    <View style={[layout.row, styles.top]}>
      <View style={layout.iconTile}>
        <Icon name={category ? ROLE_ICONS[category] : 'document-text-outline'} size={24} />
      </View>
      <View style={layout.fill}>
        <View style={[layout.row, layout.spread]}>
          <Text variant="title" numberOfLines={2}>
            {title}
          </Text>
          <StatusBadge status={status} />
        </View>
        <Text variant="small" color="secondary">
          {subline}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ top: { gap: space.md } });
