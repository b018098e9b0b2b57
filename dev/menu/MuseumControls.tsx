import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useMuseumMutation } from '@/hooks/useMuseumMutation';

import type { DevEnvironment } from '../devEnvironment';
import { loadSampleMuseum } from '../sample-museum/loadSampleMuseum';
import { SAMPLE_SHARES, type SampleShare } from '../sample-museum/sampleShares';

interface MuseumControlsProps {
  environment: DevEnvironment;
  onDone: () => void;
}

export function MuseumControls({ environment, onDone }: MuseumControlsProps): ReactNode {
  const { services, simulateShare, fakeNotifier } = environment;
  const { language } = useLocale();
  const sampleLoad = useMuseumMutation(loadSampleMuseum);
  const share = useMutation({
    mutationFn: async ({ createFiles }: SampleShare) => simulateShare(await createFiles(services)),
    onSuccess: onDone,
  });
  const error = sampleLoad.error ?? share.error;

  function tapStaleNotification(): void {
    fakeNotifier?.tapNotification('deleted-review');
    onDone();
  }

  return (
    <>
      <Button
        label="Load sample museum"
        isBusy={sampleLoad.isPending}
        onPress={() => sampleLoad.mutate({ services, language }, { onSuccess: onDone })}
      />
      <ChipGroup label="Share from another app" role="group">
        {SAMPLE_SHARES.map((sample) => (
          <Chip
            key={sample.label}
            role="button"
            label={sample.label}
            onPress={() => share.mutate(sample)}
          />
        ))}
      </ChipGroup>
      {fakeNotifier && (
        <Button label="Tap a stale notification" variant="outline" onPress={tapStaleNotification} />
      )}
      {error && <Notice variant="error" message={error.message} />}
    </>
  );
}
