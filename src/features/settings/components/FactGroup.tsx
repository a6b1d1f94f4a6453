import { Card } from '../../../components/ui/Card';
import { type Fact, FactRow } from '../../../components/ui/FactRow';
import { GroupLabel } from '../../../components/ui/SectionHeader';
import { Stack } from '../../../components/ui/Stack';
import type { ReactNode } from 'react';

interface FactGroupProps {
  title: string;
  facts: Fact[];
  children?: ReactNode;
}

export function FactGroup({ title, facts, children }: FactGroupProps) {
  return (
    <>
      <GroupLabel title={title} />
      <Card>
        <Stack gap="l">
          {facts.map(fact => (
            <FactRow key={fact.title} {...fact} />
          ))}
          {children}
        </Stack>
      </Card>
    </>
  );
}
