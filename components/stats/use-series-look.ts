import { useTranslation } from 'react-i18next';

import { useMembers } from '@/hooks/use-members';
import { useTheme } from '@/hooks/use-theme';
import type { MemberSummary } from '@/types/model';
import { contrastRatio } from '@/utils/color';

// Under this contrast with the card, a colour gets an edge so that its shape can be seen.
const FAINT = { normal: 1.5, highContrast: 3 };

export type SeriesLook = {
  member: MemberSummary | undefined;
  name: string;
  color: string;
  edge: string | undefined;
};

/** The outline that a colour needs to be seen on a card, if any. */
export function useEdgeOf(): (color: string) => string | undefined {
  const { colors, highContrast } = useTheme();
  const least = FAINT[highContrast ? 'highContrast' : 'normal'];
  return (color) => (contrastRatio(color, colors.card) < least ? colors.outline : undefined);
}

/** How a member is named and painted in a chart. A null id is everyone without a series. */
export function useSeriesLook(): (memberId: string | null) => SeriesLook {
  const { t } = useTranslation();
  const { byId } = useMembers();
  const { colors } = useTheme();
  const edgeOf = useEdgeOf();
  return (memberId) => {
    const member = memberId === null ? undefined : byId.get(memberId);
    // The rest are drawn hollow, so that they cannot be taken for a member who chose grey.
    const color = member?.color ?? colors.inset;
    const name = memberId === null ? t('stats.others') : (member?.label ?? '');
    return { member, name, color, edge: edgeOf(color) };
  };
}
