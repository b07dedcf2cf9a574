import type { ReactElement } from 'react';
import { Circle, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout, WidgetEnvironment } from 'expo-widgets';

import type { IosProps } from './ios-props';

// Each function marked 'widget' is compiled to text and run by the widget's own process. It can
// use its arguments and the SwiftUI names above, and nothing else: no helper, constant or hook.

/** The widget gallery and the system's placeholder get no props at all, and show the app's name. */
export function widgetLayout(
  props: Partial<IosProps>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const inks = environment.colorScheme === 'dark' ? props.dark : props.light;
  // Constants are out of reach here, and the gallery passes no props.
  const appName = 'Porch';
  const onLockScreen = environment.widgetFamily === 'accessoryRectangular';
  const ink = (name: 'text' | 'muted' | 'accent'): ReturnType<typeof foregroundStyle> =>
    foregroundStyle(inks && !onLockScreen ? inks[name] : 'primary');

  return (
    <HStack
      modifiers={[containerBackground(inks && !onLockScreen ? inks.card : 'clear', 'widget')]}
    >
      <VStack alignment="leading" spacing={onLockScreen ? 0 : 4}>
        <Text modifiers={[font({ textStyle: 'caption', weight: 'bold' }), ink('accent')]}>
          {props.title || ''}
        </Text>
        {!onLockScreen && <Spacer minLength={0} />}
        {!onLockScreen && (
          <HStack spacing={4}>
            {(props.colors || []).map((color, index) => (
              <Circle
                key={index}
                modifiers={[foregroundStyle(color), frame({ width: 12, height: 12 })]}
              />
            ))}
          </HStack>
        )}
        <Text
          modifiers={[
            font({ textStyle: onLockScreen ? 'headline' : 'title3', weight: 'bold' }),
            ink('text'),
            lineLimit(onLockScreen ? 1 : 3),
            minimumScaleFactor(0.7),
          ]}
        >
          {props.headline || appName}
        </Text>
        <Text modifiers={[font({ textStyle: 'caption' }), ink('muted'), lineLimit(1)]}>
          {props.detail || ''}
        </Text>
      </VStack>
      <Spacer minLength={0} />
    </HStack>
  );
}

export function activityLayout(
  props: IosProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const inks = environment.colorScheme === 'dark' ? props.dark : props.light;
  const lines = (colors: IosProps['light']): ReactElement => (
    <VStack alignment="leading" spacing={2}>
      <Text
        modifiers={[font({ textStyle: 'caption', weight: 'bold' }), foregroundStyle(colors.accent)]}
      >
        {props.title}
      </Text>
      <Text
        modifiers={[font({ textStyle: 'headline' }), foregroundStyle(colors.text), lineLimit(2)]}
      >
        {props.headline}
      </Text>
      <Text modifiers={[font({ textStyle: 'caption' }), foregroundStyle(colors.muted)]}>
        {props.detail}
      </Text>
    </VStack>
  );
  // The Dynamic Island is always black, and shows over other apps: closed, it names nobody.
  const dot = (
    <Image systemName="circle.fill" size={12} color={props.colors[0] || props.dark.accent} />
  );

  return {
    banner: (
      <HStack spacing={12} modifiers={[padding({ all: 16 }), activityBackgroundTint(inks.card)]}>
        {lines(inks)}
        <Spacer minLength={0} />
        {dot}
      </HStack>
    ),
    compactLeading: dot,
    minimal: dot,
    expandedBottom: lines(props.dark),
  };
}
