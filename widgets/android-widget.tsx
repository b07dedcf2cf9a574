// The library calls these components as plain functions, which the React Compiler's hook breaks.
'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  type HexColor,
  TextWidget,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { COLOR_SETS, type ColorSet, RADIUS, SPACE } from '@/constants/theme';
import type { FrontCard } from '@/types/front-card';

// In dp. A widget one row high has room for a single line of names.
const TALL_FROM = 120;
const DOT = { width: 10, height: 10, borderRadius: 5, marginRight: SPACE.xs };

function draw(card: FrontCard, colors: ColorSet, isTall: boolean): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      // The widget is shown as a picture, so this is all that a screen reader gets.
      accessibilityLabel={[card.title, card.headline, card.detail].filter(Boolean).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        paddingHorizontal: SPACE.lg,
        borderRadius: RADIUS.card,
        backgroundColor: colors.card as HexColor,
      }}
    >
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
        {card.colors.map((color, index) => (
          <FlexWidget key={index} style={{ ...DOT, backgroundColor: color as HexColor }} />
        ))}
        <TextWidget
          text={card.title}
          maxLines={1}
          style={{ fontSize: 12, fontWeight: '700', color: colors.accent as HexColor }}
        />
      </FlexWidget>
      <TextWidget
        text={card.headline}
        maxLines={isTall ? 3 : 1}
        truncate="END"
        style={{ fontSize: 18, fontWeight: '800', color: colors.text as HexColor }}
      />
      <TextWidget
        text={card.detail}
        maxLines={1}
        truncate="END"
        style={{ fontSize: 12, color: colors.muted as HexColor }}
      />
    </FlexWidget>
  );
}

export function androidWidget(
  card: FrontCard,
  { height }: { height: number },
): WidgetRepresentation {
  const isTall = height >= TALL_FROM;
  return {
    light: draw(card, COLOR_SETS.light.normal, isTall),
    dark: draw(card, COLOR_SETS.dark.normal, isTall),
  };
}
