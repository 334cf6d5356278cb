import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Button } from '../common';

export function ManagePlanButton(): ReactElement {
  const { links } = useServices();
  const openLink = useOpenLink();
  return (
    <Button
      variant="text"
      size="small"
      label="Manage your plan"
      onPress={() => openLink(links.manageSubscriptionUrl)}
    />
  );
}
