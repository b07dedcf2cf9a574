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

/** How a member is named and painted in a chart. A null id is everyone without a series. */
export function useSeriesLook(): (memberId: string | null) => SeriesLook {
  const { t } = useTranslation();
  const { byId } = useMembers();
  const { colors, highContrast } = useTheme();
  return (memberId) => {
    const member = memberId === null ? undefined : byId.get(memberId);
    // The rest are drawn hollow, so that they cannot be taken for a member who chose grey.
    const color = member?.color ?? colors.inset;
    const isFaint =
      contrastRatio(color, colors.card) < FAINT[highContrast ? 'highContrast' : 'normal'];
    const name = memberId === null ? t('stats.others') : (member?.label ?? '');
    return { member, name, color, edge: isFaint ? colors.outline : undefined };
  };
}
