import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { MemberAvatar } from '@/components/members/member-avatar';
import { AppText } from '@/components/ui/display/app-text';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import { pointOnCircle, ringPiece, sum } from '@/utils/chart-geometry';
import { type ShownTotal, withOwnSeries, writeShare } from '@/utils/stats-figures';

import { useSeriesLook } from './use-series-look';
import { useStatsWords } from './use-stats-words';

const SIZE = 156;
const [CENTRE, OUTER, INNER] = [SIZE / 2, SIZE / 2 - 1, SIZE / 2 - 33];
const AVATAR = 24;
const MARK = 40;
const SMALLEST_WITH_MARK = 0.065;

/** Each one's share as a piece of a ring, marked with their initial or photo. */
export function ShareRing({ members }: { members: ShownTotal[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const lookOf = useSeriesLook();
  const { spoken } = useStatsWords();

  const named = withOwnSeries(members);
  const rest = members.slice(named.length);
  const others = {
    memberId: null,
    share: sum(rest.map(({ share }) => share)),
    sharePercent: sum(rest.map(({ sharePercent }) => sharePercent)),
  };
  const shares = rest.length > 0 ? [...named, others] : named;
  const pieces = shares.map(({ memberId, share, sharePercent }, index) => {
    const from = sum(shares.slice(0, index).map((before) => before.share));
    return { ...lookOf(memberId), key: String(memberId), share, sharePercent, from };
  });
  const parts = spoken(
    pieces.map(({ name, sharePercent }) => [name, writeShare(format, sharePercent)]),
  );

  return (
    <View accessible role="img" aria-label={t('stats.shareChart', { parts })} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {members[0]?.durationMs === 0 && (
          <Path d={ringPiece(CENTRE, OUTER, INNER, 0, 1)} fill={colors.inset} fillRule="evenodd" />
        )}
        {pieces.map(({ key, from, share, color, edge }) => (
          <Path
            key={key}
            d={ringPiece(CENTRE, OUTER, INNER, from, from + share)}
            fill={color}
            fillRule="evenodd"
            stroke={edge ?? colors.card}
            strokeWidth={edge ? 1 : 2}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {pieces.map(({ key, from, share, member }) => {
        const { x, y } = pointOnCircle(CENTRE, (OUTER + INNER) / 2, from + share / 2);
        if (share < SMALLEST_WITH_MARK) return null;
        return (
          <View key={key} style={[styles.mark, { left: x - MARK / 2, top: y - MARK / 2 }]}>
            {member ? (
              <MemberAvatar member={member} size={AVATAR} />
            ) : (
              <AppText variant="label" size={10} maxScale={1} numberOfLines={1}>
                {`+${rest.length}`}
              </AppText>
            )}
          </View>
        );
      })}
      <AppText variant="title" maxScale={1}>
        {format.number(members.length)}
      </AppText>
      <AppText variant="caption" tone="muted" maxScale={1}>
        {t('stats.fronted')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: {
    position: 'absolute',
    width: MARK,
    height: MARK,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
