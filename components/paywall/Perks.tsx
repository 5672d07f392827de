import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { Point } from './Point';

const PERKS = [
  { perk: 'repeat', icon: 'repeat' },
  { perk: 'search', icon: 'search' },
  { perk: 'theme', icon: 'palette' },
] as const;

export function Perks(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-3.5 p-4">
      {PERKS.map(({ perk, icon }) => (
        <Point key={perk} icon={icon} title={t(`perk.${perk}`)} hint={t(`perk.${perk}Hint`)} />
      ))}
    </Card>
  );
}
