import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Button } from './Button';
import { WrappingRow } from './WrappingRow';

export function LegalLinks(): ReactElement {
  const { links } = useServices();
  const openLink = useOpenLink();
  return (
    <WrappingRow className="justify-center">
      <Button variant="text" size="small" label="Privacy policy" onPress={() => openLink(links.privacyPolicyUrl)} />
      <Button variant="text" size="small" label="Terms of use" onPress={() => openLink(links.termsOfUseUrl)} />
    </WrappingRow>
  );
}
