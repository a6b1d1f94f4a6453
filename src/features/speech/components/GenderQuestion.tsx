import { useState } from 'react';
import { Card } from '../../../components/ui/Card';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { useSetting } from '../../../runtime/useSettings';
import { GenderControl } from './GenderControl';

/** Asks once. It stays until the screen closes, so that a wrong tap can be undone. */
export function GenderQuestion() {
  const [isAsked] = useState(useSetting('speakerGender') === null);
  if (!isAsked) return null;
  return (
    <Card>
      <Stack gap="s">
        <Text variant="bodyStrong">Some words change with who says them</Text>
        <Text variant="small" color="textSecondary">
          Choose once, and every phrase follows. You can change it in Settings.
        </Text>
        <GenderControl />
      </Stack>
    </Card>
  );
}
