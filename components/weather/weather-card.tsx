import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { Icon, type IconName } from '@/components/ui/display/icon';
import { Card } from '@/components/ui/layout/card';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { askPermission } from '@/hooks/use-permission';
import { useWeather } from '@/hooks/use-weather';
import { weatherSource } from '@/services/device/weather-source';
import { useSettings } from '@/store/settings';
import { type Sky, skyOf, wholeDegrees } from '@/utils/sky';

const ICONS: Record<Sky, IconName> = {
  clear: 'sunny-outline',
  partlyCloudy: 'partly-sunny-outline',
  overcast: 'cloud-outline',
  fog: 'cloudy-outline',
  drizzle: 'rainy-outline',
  rain: 'rainy-outline',
  freezingRain: 'rainy-outline',
  snow: 'snow-outline',
  thunderstorm: 'thunderstorm-outline',
};

function Weather(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { location, reading, unit } = useWeather();

  if (location && location !== 'granted') {
    return (
      <Card flush>
        <Row
          icon="location-outline"
          label={t('weather.locationOff')}
          detail={t(location === 'askable' ? 'weather.allow' : 'weather.nothingSent')}
          onPress={location === 'askable' ? () => askPermission('location') : undefined}
        />
      </Card>
    );
  }
  if (!location || !reading) return null;

  const { celsius, code, readAt } = reading;
  const sky = skyOf(code);
  const temperature = t(`weather.${unit}`, { degrees: format.number(wholeDegrees(celsius, unit)) });
  const asOf = t('weather.asOf', { day: format.day(readAt, now), time: format.time(readAt) });
  return (
    <Card flush>
      <Row
        icon={sky ? ICONS[sky] : 'thermometer-outline'}
        label={sky ? `${temperature} · ${t(`weather.sky.${sky}`)}` : temperature}
        detail={`${asOf}\n${t('weather.credit')}`}
        role="link"
        trailing={<Icon name="open-outline" size={18} tone="muted" />}
        onPress={weatherSource.openProviderPage}
      />
    </Card>
  );
}

/** While the weather is off, neither the location nor the network is touched. */
export function WeatherCard(): ReactElement | null {
  return useSettings((settings) => settings.weatherEnabled) ? <Weather /> : null;
}
