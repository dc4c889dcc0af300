import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../device';
import { useOpenLink } from './useOpenLink';

/** Opens deep links and push taps, including the one that launched the app. */
export function useIncomingLinks({
  shouldOpenLaunchLink,
}: {
  shouldOpenLaunchLink: boolean;
}): void {
  const { deepLinks, pushChannel } = useDevice();
  const openLink = useOpenLink();
  const handleLink = useEffectEvent((url: string | null) => {
    if (url !== null) {
      openLink(url);
    }
  });

  useEffect(() => deepLinks.onOpen(url => handleLink(url)), [deepLinks]);
  useEffect(
    () => pushChannel.onTap(message => handleLink(message.link)),
    [pushChannel],
  );

  useEffect(() => {
    async function openLaunchLink() {
      const launchMessage = await pushChannel.takeLaunchMessage();
      handleLink(launchMessage?.link ?? (await deepLinks.getLaunchUrl()));
    }
    if (shouldOpenLaunchLink) {
      openLaunchLink();
    }
  }, [shouldOpenLaunchLink, deepLinks, pushChannel]);
}
