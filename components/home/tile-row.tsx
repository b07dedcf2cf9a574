import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { ListedMember } from '@/services/members/member-list.service';

import { MemberTile } from './member-tile';

type Props = { members: ListedMember[]; columns: number };

/** Cells are keyed by place, so that the list can reuse a row for other members. */
export function TileRow({ members, columns }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {Array.from({ length: columns }, (_, column) => {
        const member = members[column];
        return (
          <View key={column} style={styles.cell}>
            {member && <MemberTile member={member} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  cell: { flex: 1, minWidth: 0, flexDirection: 'row' },
});
