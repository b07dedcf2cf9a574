import { Fragment, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { MemberAvatar } from '@/components/members/member-avatar';
import type { CoFrontPair } from '@/types/stats';

import { AXIS_HEIGHT, AxisLabel } from './axis-label';
import { ChartFrame } from './chart-frame';
import { useSeriesLook } from './use-series-look';

const MOST_PEOPLE = 6;
const AVATAR = 36;
const STROKE = { thinnest: 1.5, thickest: 14 };
/** How far an arc rises: a little for neighbours, and more for each place between them. */
const riseOver = (places: number): number => 14 + places * 22;

/** Those of the longest pairs, as many as fit in a row, and never half of a pair. */
function peopleIn(pairs: CoFrontPair[]): string[] {
  let people: string[] = [];
  for (const { memberIds } of pairs) {
    const more = [...new Set([...people, ...memberIds])];
    if (more.length <= MOST_PEOPLE) people = more;
  }
  return people;
}

/** People in a row, with an arc between each two who fronted together. Longest pair first. */
export function PairArcs({
  pairs,
  summary,
}: {
  pairs: CoFrontPair[];
  summary: string;
}): ReactElement {
  const lookOf = useSeriesLook();
  const chartId = useId().replace(/\W/g, '');
  const people = peopleIn(pairs);
  const longest = pairs[0]?.durationMs ?? 1;
  const arcs = pairs
    .map(({ memberIds, durationMs }) => {
      const places = memberIds.map((id) => people.indexOf(id));
      return {
        left: Math.min(...places),
        right: Math.max(...places),
        weight: durationMs / longest,
      };
    })
    .filter(({ left }) => left >= 0);
  const base =
    STROKE.thickest +
    riseOver(Math.max(...arcs.map(({ left, right }) => right - left))) +
    AVATAR / 2;
  const paintAt = (place: number): string => {
    const { color, edge } = lookOf(people[place] ?? null);
    return edge ?? color;
  };

  return (
    <ChartFrame summary={summary} height={base + AVATAR / 2 + AXIS_HEIGHT}>
      {(width) => {
        const slot = width / people.length;
        const xOf = (place: number): number => (place + 0.5) * slot;
        return (
          <>
            <Svg width={width} height={base}>
              <Defs>
                {arcs.map(({ left, right }, index) => (
                  <LinearGradient
                    key={index}
                    id={`${chartId}-${index}`}
                    x1="0"
                    y1="0"
                    x2="1"
                    y2="0"
                  >
                    <Stop offset="0.15" stopColor={paintAt(left)} />
                    <Stop offset="0.85" stopColor={paintAt(right)} />
                  </LinearGradient>
                ))}
              </Defs>
              {arcs.map(({ left, right, weight }, index) => (
                <Path
                  key={index}
                  d={`M${xOf(left)} ${base}A${(xOf(right) - xOf(left)) / 2} ${riseOver(right - left) + AVATAR / 2} 0 0 1 ${xOf(right)} ${base}`}
                  fill="none"
                  stroke={`url(#${chartId}-${index})`}
                  strokeOpacity={0.85}
                  strokeWidth={Math.max(STROKE.thinnest, weight * STROKE.thickest)}
                />
              ))}
            </Svg>
            {people.map((memberId, place) => {
              const { member, name } = lookOf(memberId);
              return (
                <Fragment key={memberId}>
                  <View
                    style={[
                      styles.person,
                      { left: xOf(place) - AVATAR / 2, top: base - AVATAR / 2 },
                    ]}
                  >
                    <MemberAvatar member={member} size={AVATAR} />
                  </View>
                  <AxisLabel
                    text={name}
                    left={place * slot + 1}
                    top={base + AVATAR / 2 + 4}
                    width={slot - 2}
                  />
                </Fragment>
              );
            })}
          </>
        );
      }}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  person: { position: 'absolute' },
});
