import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Logo } from '@/components/artwork/Logo';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/useTheme';
import type { WidgetSnapshot } from '@/domain/widget/widgetSnapshot';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { createExhibitSvg } from '@/widgets/exhibitPicture';
import { formatWidgetText } from '@/widgets/widgetText';

const PICTURE_SIZE = { width: 160, height: 104 };

/** The medium widget's content. Its left half is the small widget. */
export function WidgetPreview({ snapshot }: { snapshot: WidgetSnapshot }): ReactNode {
  const { fileStore } = useServices();
  const { colorScheme } = useTheme();
  const text = formatWidgetText(snapshot, useLocale().localeTag);
  const media = snapshot.latestExhibit?.media;
  const imageUri = media ? fileStore.getMediaUri(media.fileName) : null;
  return (
    <View className="flex-row overflow-hidden rounded-card border border-border bg-background">
      <View className="flex-1 justify-between p-3">
        <View>
          <View className="flex-row justify-between">
            <Text variant="statistic">{text.count}</Text>
            <Logo size={24} />
          </View>
          <Text variant="caption" tone="textSecondary">
            {text.countCaption}
          </Text>
        </View>
        <View className="items-center rounded-full bg-primary py-3">
          <Text variant="label" tone="onPrimary">
            ＋ {text.quickAdd}
          </Text>
        </View>
      </View>
      <View className="bg-surface" style={{ width: PICTURE_SIZE.width }}>
        <SvgXml
          xml={createExhibitSvg(snapshot.latestExhibit, imageUri, PICTURE_SIZE, colorScheme)}
        />
        <View className="px-3 py-2">
          <Text variant="label" tone="emphasis" numberOfLines={1}>
            {text.latestLabel}
          </Text>
          <Text variant="cardTitle" face="semibold" numberOfLines={1}>
            {text.latestName}
          </Text>
        </View>
      </View>
    </View>
  );
}
