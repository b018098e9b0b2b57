import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { getTextStyle } from '@/components/ui/getTextStyle';
import { IconCircle } from '@/components/ui/IconCircle';
import { Notice } from '@/components/ui/Notice';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';

// The code is Latin in every language.
const CODE_STYLE = getTextStyle('en', 'headline', 'semibold');
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 700;

interface IssuedRecoveryCodeProps {
  code: string;
  onDone: () => void;
}

export function IssuedRecoveryCode({ code, onDone }: IssuedRecoveryCodeProps): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { shareSheet } = useServices();
  const { height, fontScale } = useWindowDimensions();
  const hasIllustration = height / fontScale >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  const share = useMutation({
    mutationFn: () => shareSheet.shareText(t('recoveryCode.shareText', { code })),
  });

  return (
    <ScreenBody
      className="justify-center gap-4 px-5 py-4"
      footer={
        <BottomBar variant="plain" className="gap-1">
          <Button label={t('recoveryCode.issued.action')} icon={Share} onPress={share.mutate} />
          <Button label={t('common:actions.done')} variant="plain" onPress={onDone} />
        </BottomBar>
      }
    >
      <View>
        <EmptyState
          illustration={hasIllustration && <IconCircle icon={KeyRound} />}
          title={t('recoveryCode.issued.title')}
        />
      </View>
      <Card className="p-1">
        <View className="items-center rounded-input border border-border px-3 py-6">
          <Text
            style={CODE_STYLE}
            selectable
            variant="headline"
            className="max-w-[290px] text-center"
          >
            {code}
          </Text>
        </View>
      </Card>
      <Text tone="textSecondary" className="text-center">
        {t('recoveryCode.issued.hint')}
      </Text>
      {share.isError && <Notice variant="error" message={t('failures.device')} />}
    </ScreenBody>
  );
}
