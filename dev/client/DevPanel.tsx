import { Button, ListGroup, ListRow, Section, Text } from '@kerteriz/mobile/src/components/ui';
import type { ApiClient } from '@kerteriz/mobile/src/services/api/apiClient';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useDevList } from './useDevList';

interface DevPanelProps {
  api: ApiClient;
  onSignIn: (email: string) => void;
  onOpenStories: () => void;
}

export function DevPanel({ api, onSignIn, onOpenStories }: DevPanelProps): ReactElement {
  const testLogins = useDevList<{ email: string; description: string }>(api, '/dev/test-logins');
  const signInCodes = useDevList<{ email: string; code: string }>(api, '/dev/sign-in-codes');
  return (
    <ScrollView className="bg-background" contentContainerClassName="gap-5 p-5">
      <Section title="Sign-in codes">
        {signInCodes.length === 0 && (
          <Text variant="small" color="secondary">
            A requested code appears in the terminal, and here when you browse on localhost.
          </Text>
        )}
        <ListGroup>
          {signInCodes.map(({ email, code }) => (
            <ListRow key={email} title={code} subtitle={email} />
          ))}
        </ListGroup>
      </Section>
      <Section title="Test logins">
        <ListGroup>
          {testLogins.map(({ email, description }) => (
            <ListRow key={email} title={description} subtitle={email} onPress={() => onSignIn(email)} />
          ))}
        </ListGroup>
      </Section>
      <Button label="Component stories" variant="secondary" size="small" onPress={onOpenStories} />
    </ScrollView>
  );
}
